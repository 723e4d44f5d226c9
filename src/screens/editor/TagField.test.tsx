import { fireEvent, screen } from '@testing-library/react-native';

import { performAction, pressButton, typeText } from '../../../test/screens/controls';
import { openNewEvent, openSavedEvent, saveForm } from '../../../test/screens/editorActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';

function listChipNames(): string[] {
  return screen
    .queryAllByLabelText(/^Remove tag /)
    .map(chip => String(chip.props.accessibilityLabel).replace('Remove tag ', ''));
}

async function pressReturn() {
  await performAction(() => fireEvent(screen.getByLabelText('Tags'), 'submitEditing'));
}

test('return turns the text into a chip', async () => {
  await openNewEvent(await createTestContext());

  await typeText('Tags', '#front row');
  await pressReturn();

  expect(listChipNames()).toEqual(['front row']);
  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('');
});

test('return keeps the input focused for the next tag', async () => {
  await openNewEvent(await createTestContext());

  await typeText('Tags', 'live');

  expect(screen.getByLabelText('Tags')).toHaveProp('submitBehavior', 'submit');
});

test('a comma commits the text before it and keeps the rest', async () => {
  await openNewEvent(await createTestContext());

  await typeText('Tags', 'live, cafe, fri');

  expect(listChipNames()).toEqual(['live', 'cafe']);
  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('fri');
});

test('leaves text with a full-width comma alone, because an IME may be composing it', async () => {
  await openNewEvent(await createTestContext());

  await typeText('Tags', 'らいぶ、');

  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('らいぶ、');
});

test('keeps a tag that is too long in the input, with its error', async () => {
  await openNewEvent(await createTestContext());

  await typeText('Tags', 'a'.repeat(31));
  await pressReturn();

  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('a'.repeat(31));
  expect(screen.getByRole('alert')).toHaveTextContent('A tag can have up to 30 characters.');
});

test('text left in the input becomes the last tag on Save', async () => {
  const context = await createTestContext();
  await seedEvent(context, { tagNames: ['live'] });
  await openSavedEvent(context);

  await typeText('Tags', 'friends');
  await saveForm();

  expect(await readAllEvents(context)).toMatchObject([{ tagNames: ['live', 'friends'] }]);
});

test('pressing a chip removes its tag', async () => {
  const context = await createTestContext();
  await seedEvent(context, { tagNames: ['live', 'friends'] });
  await openSavedEvent(context);

  await pressButton('Remove tag live');
  await saveForm();

  expect(await readAllEvents(context)).toMatchObject([{ tagNames: ['friends'] }]);
});

test('suggests only the existing tags that match the text', async () => {
  const context = await createTestContext();
  await seedEvent(context, { tagNames: ['live', 'cafe'] });
  await openNewEvent(context);

  await typeText('Tags', 'LI');

  expect(await screen.findByRole('button', { name: 'Add tag live' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add tag cafe' })).not.toBeOnTheScreen();
});

test('a pressed suggestion replaces the typed text', async () => {
  const context = await createTestContext();
  await seedEvent(context, { tagNames: ['live'] });
  await openNewEvent(context);
  await typeText('Tags', 'li');

  await pressButton('Add tag live');

  expect(listChipNames()).toEqual(['live']);
  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('');
});
