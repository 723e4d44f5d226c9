import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import {
  expectText,
  performAction,
  pressButton,
  selectOption,
  typeText,
} from '../../test/screens/controls';
import {
  openNewEvent,
  openSavedEvent,
  saveForm,
  waitForEditorToClose,
} from '../../test/screens/editorActions';
import { pickDate } from '../../test/screens/pickerActions';
import { renderApp } from '../../test/screens/renderApp';
import { enterBackground } from '../../test/screens/systemEvents';
import { createTestContext } from '../../test/support/createTestContext';
import {
  corruptStoredDrafts,
  countStoredDrafts,
  listStagedFiles,
  seedEditorDraft,
} from '../../test/support/editorDrafts';
import { editEvent, readAllEvents, seedEvent, stagePhoto } from '../../test/support/seedData';
import { DRAFT_WRITE_DELAY_MS } from '../hooks/editorDrafts';
import { deleteEvent } from '../services/events/deleteEvent';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function launchAndContinue() {
  await renderApp(context);
  await pressButton('Continue');
  await screen.findByLabelText('Title');
}

async function restartAndContinue() {
  await performAction(screen.unmount);
  await launchAndContinue();
}

describe('an open Editor', () => {
  beforeEach(async () => {
    await openNewEvent(context);
    await typeText('Title', 'Picnic');
  });

  test('stores its draft after a pause in typing', async () => {
    await performAction(() => jest.advanceTimersByTime(DRAFT_WRITE_DELAY_MS));

    expect(await countStoredDrafts(context)).toBe(1);
  });

  test('stores its draft at once when the app enters the background', async () => {
    await enterBackground();

    expect(await countStoredDrafts(context)).toBe(1);
  });

  test('leaves no draft after Save', async () => {
    await saveForm();
    await enterBackground();

    expect(await countStoredDrafts(context)).toBe(0);
  });

  test.each([
    ['Discard', 0],
    ['Keep editing', 1],
  ])('after Cancel and "%s" leaves %i drafts', async (answer, expectedCount) => {
    await enterBackground();

    await pressButton('Cancel');
    await pressButton(answer);

    expect(await countStoredDrafts(context)).toBe(expectedCount);
  });

  test('gets the text of its tag input back after a restart', async () => {
    await typeText('Tags', 'outdo');

    await restartAndContinue();

    expect(screen.getByLabelText('Tags')).toHaveDisplayValue('outdo');
  });

  test('keeps a selected list for a future date after a restart', async () => {
    await selectOption('Went');
    await restartAndContinue();

    await pickDate('Date', '2027-01-10');

    expect(screen.getByRole('radio', { name: 'Went' })).toBeChecked();
  });
});

test('the draft of a saved event updates that event', async () => {
  const eventId = await seedEvent(context);
  await openSavedEvent(context);
  await typeText('Notes', 'Row F');

  await restartAndContinue();
  await saveForm();

  expect(await readAllEvents(context)).toMatchObject([{ id: eventId, notes: 'Row F' }]);
});

test('a remount in the same process offers the draft', async () => {
  render(<App dependencies={context} />);
  await pressButton('Add event');
  await typeText('Title', 'Picnic');

  await performAction(screen.unmount);
  render(<App dependencies={context} />);
  await pressButton('Continue');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Picnic');
});

test('a continued draft keeps a later change of its event', async () => {
  const eventId = await seedEvent(context);
  await seedEditorDraft(context, { notes: 'Row F' }, eventId);
  await editEvent(context, eventId, { title: 'Winter Fest' });

  await launchAndContinue();
  await saveForm();

  expect(await readAllEvents(context)).toMatchObject([{ title: 'Winter Fest', notes: 'Row F' }]);
});

test('the draft of a deleted event continues as a new event', async () => {
  const eventId = await seedEvent(context);
  await seedEditorDraft(context, { notes: 'Row F' }, eventId);
  await deleteEvent(context, { eventId });

  await renderApp(context);
  await expectText(/^The event has been deleted/);
  await pressButton('Continue');
  await saveForm();

  expect(await readAllEvents(context)).toMatchObject([{ title: 'Summer Fest', notes: 'Row F' }]);
});

describe('with a stored draft', () => {
  beforeEach(async () => {
    await seedEditorDraft(context, { title: 'Picnic', photos: [await stagePhoto(context)] });
  });

  test('the launch asks before it shows Home', async () => {
    await renderApp(context);

    expect(screen.getByText('Picnic')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add event')).toBeNull();
  });

  test('Discard deletes it and shows Home', async () => {
    await renderApp(context);

    await pressButton('Discard');

    expect(await screen.findByLabelText('Add event')).toBeOnTheScreen();
    expect(await countStoredDrafts(context)).toBe(0);
  });

  test('a second restart offers it again', async () => {
    await launchAndContinue();

    await restartAndContinue();

    expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('discarding it in the Editor deletes its photo', async () => {
    await launchAndContinue();

    await pressButton('Cancel');
    await pressButton('Discard');
    await waitForEditorToClose();

    await waitFor(async () => expect(await listStagedFiles(context)).toEqual([]));
  });

  test('the launch asks about a second draft too', async () => {
    await seedEditorDraft(context, { title: 'Dinner' });
    await renderApp(context);

    await pressButton('Discard');
    await pressButton('Continue');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Dinner');
  });

  test.each([
    ['its content is unreadable', () => corruptStoredDrafts(context)],
    ['its table is unreadable', () => context.sqlDriver.execute('DROP TABLE editorDraft', [])],
  ])('the launch shows Home when %s', async (_cause, damageDraft) => {
    await damageDraft();

    await renderApp(context);

    expect(screen.getByLabelText('Add event')).toBeOnTheScreen();
  });

  describe('a pressed reminder', () => {
    beforeEach(async () => {
      await renderApp(context);
      await performAction(() => context.notifier.pressNotification('2027-01-20'));
    });

    test('opens its day after Discard', async () => {
      await pressButton('Discard');

      await expectText('Nothing planned');
    });

    test('opens its day after the continued draft is saved', async () => {
      await pressButton('Continue');
      await saveForm();

      await expectText('Nothing planned');
    });
  });
});
