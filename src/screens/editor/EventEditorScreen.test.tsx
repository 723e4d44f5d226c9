import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildBudgetItem, getBuiltInGenreId } from '../../../test/builders/events';
import {
  pressButton,
  pressButtonTwice,
  selectOption,
  typeText,
} from '../../../test/screens/controls';
import {
  openNewEvent,
  openSavedEvent,
  saveForm,
  waitForEditorToClose,
} from '../../../test/screens/editorActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents, readEvent, seedEvent } from '../../../test/support/seedData';
import * as appTextModule from '../../components/AppText/AppText';
import * as changeSetRepository from '../../database/repositories/changeSetRepository';
import * as eventReadRepository from '../../database/repositories/eventReadRepository';

afterEach(() => jest.restoreAllMocks());

describe('saving', () => {
  test('creates an event with the entered title, list and notes', async () => {
    const context = await createTestContext();
    await openNewEvent(context);

    await typeText('Title', ' Summer Fest ');
    await selectOption('Want');
    await typeText('Notes', 'Gate 4\nBring a towel');
    await saveForm();

    expect(await readAllEvents(context)).toMatchObject([
      { title: 'Summer Fest', list: 'want', date: '2027-01-09', notes: 'Gate 4\nBring a towel' },
    ]);
  });

  test('returns to the tab of the saved event', async () => {
    await openNewEvent(await createTestContext());

    await typeText('Title', 'Summer Fest');
    await selectOption('Want');
    await saveForm();

    expect(await screen.findByRole('button', { name: /^Summer Fest, / })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: /^Want/ })).toBeSelected();
  });

  test('confirms the save with a snackbar', async () => {
    await openNewEvent(await createTestContext());

    await typeText('Title', 'Summer Fest');
    await saveForm();

    expect(screen.getByRole('status')).toHaveTextContent('Saved “Summer Fest”');
  });

  test('changes only the edited field of a saved event', async () => {
    const context = await createTestContext();
    const eventId = await seedEvent(context, {
      startTime: '17:00',
      genreId: getBuiltInGenreId('Concert'),
      tagNames: ['live'],
      budgetItems: [buildBudgetItem()],
    });
    const savedEvent = await readEvent(context, eventId);
    await openSavedEvent(context);

    await typeText('Title', 'Winter Fest');
    await saveForm();

    expect(await readAllEvents(context)).toEqual([{ ...savedEvent, title: 'Winter Fest' }]);
  });

  test('saves once when Save is pressed twice', async () => {
    await openNewEvent(await createTestContext());
    await typeText('Title', 'Summer Fest');
    const applyChangeSet = jest.spyOn(changeSetRepository, 'applyChangeSet');

    await pressButtonTwice('Save');
    await waitForEditorToClose();

    expect(applyChangeSet).toHaveBeenCalledTimes(1);
  });

  test('keeps the form and says why when the save fails', async () => {
    await openNewEvent(await createTestContext());
    await typeText('Title', 'Summer Fest');
    jest.spyOn(changeSetRepository, 'applyChangeSet').mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^This could not be saved/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Summer Fest');
  });

  test('saves on the next attempt after a failure', async () => {
    const context = await createTestContext();
    await openNewEvent(context);
    await typeText('Title', 'Summer Fest');
    jest.spyOn(changeSetRepository, 'applyChangeSet').mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Save');
    await screen.findByRole('alert');

    await saveForm();

    expect(await readAllEvents(context)).toMatchObject([{ title: 'Summer Fest' }]);
  });
});

describe('validation', () => {
  test.each([
    ['Enter a title.', 'Title', '   '],
    ['A title can have up to 100 characters.', 'Title', 'a'.repeat(101)],
    ['Notes can have up to 5,000 characters.', 'Notes', 'a'.repeat(5001)],
    ['A tag can have up to 30 characters.', 'Tags', 'a'.repeat(31)],
  ])('refuses to save with "%s"', async (expectedMessage, label, text) => {
    const context = await createTestContext();
    await openNewEvent(context);
    await typeText('Title', 'Summer Fest');

    await typeText(label, text);
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await readAllEvents(context)).toEqual([]);
  });

  test('removes an error as soon as the field is valid', async () => {
    await openNewEvent(await createTestContext());
    await pressButton('Save');
    await screen.findByRole('alert');

    await typeText('Title', 'S');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('scrolls to the topmost field with an error', async () => {
    await openNewEvent(await createTestContext());
    fireEvent(screen.getByLabelText('Tags'), 'layout', { nativeEvent: { layout: { y: 420 } } });
    fireEvent(screen.getByLabelText('Notes'), 'layout', { nativeEvent: { layout: { y: 700 } } });
    await typeText('Title', 'Summer Fest');
    await typeText('Notes', 'a'.repeat(5001));
    await typeText('Tags', 'a'.repeat(31));

    await pressButton('Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 420 });
  });
});

describe('loading', () => {
  async function doubleTapSeededEvent() {
    const context = await createTestContext();
    await seedEvent(context);
    await renderApp(context);
    await pressButtonTwice(/^Summer Fest, /);
  }

  test('shows the genre of the saved event', async () => {
    const context = await createTestContext();
    await seedEvent(context, { genreId: getBuiltInGenreId('Concert') });

    await openSavedEvent(context);

    expect(await screen.findByRole('button', { name: 'Concert, Genre' })).toBeOnTheScreen();
  });

  test('opens the form on a retry after a failed read', async () => {
    jest.spyOn(eventReadRepository, 'findEventDetails').mockRejectedValueOnce(new Error('I/O'));
    await doubleTapSeededEvent();

    await pressButton('Try again');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Summer Fest');
  });

  test('says so when the event no longer exists', async () => {
    jest.spyOn(eventReadRepository, 'findEventDetails').mockResolvedValueOnce(null);

    await doubleTapSeededEvent();

    expect(await screen.findByText('This event no longer exists')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  // Every other section has text, so the texts that render show which sections have rendered.
  test.each(['Title', 'Notes', 'Tags'])('typing in %s renders no other section', async label => {
    await openNewEvent(await createTestContext());
    const renderText = jest.spyOn(appTextModule, 'AppText');
    await typeText(label, 'a');
    renderText.mockClear();

    await typeText(label, 'ab');

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual([]);
  });

  test('puts costs and destinations before notes', async () => {
    await openNewEvent(await createTestContext());

    const controls = screen.getAllByLabelText(/^(Notes|Add destination|Add budget item)$/);

    expect(controls.map(({ props }) => props.accessibilityLabel ?? props['aria-label'])).toEqual([
      'Add budget item',
      'Add destination',
      'Notes',
    ]);
  });
});
