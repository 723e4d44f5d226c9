import { screen } from '@testing-library/react-native';

import { getBuiltInGenreId } from '../../../test/builders/events';
import { expectText, pressButton, selectOption, typeText } from '../../../test/screens/controls';
import { openSavedEvent, saveForm } from '../../../test/screens/editorActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { failStatement } from '../../../test/support/queryInspection';
import { readEvent, seedEvent } from '../../../test/support/seedData';

/** Opens the picker for an event whose genre is Concert. */
async function openPicker() {
  const context = await createTestContext();
  const eventId = await seedEvent(context, { genreId: getBuiltInGenreId('Concert') });
  await openSavedEvent(context);
  await pressButton('Concert, Genre');

  async function saveAndReadGenre() {
    await screen.findByLabelText('Title');
    await saveForm();
    return (await readEvent(context, eventId)).genre;
  }
  return { context, saveAndReadGenre };
}

test('marks the genre of the event', async () => {
  await openPicker();

  expect(await screen.findByLabelText('Concert')).toBeChecked();
});

test('sets the selected genre on the event', async () => {
  const { saveAndReadGenre } = await openPicker();

  await typeText('Search genres', 'WEDD');
  await selectOption('Wedding');

  expect(await saveAndReadGenre()).toMatchObject({ name: 'Wedding' });
});

test('"No genre" removes the genre from the event', async () => {
  const { saveAndReadGenre } = await openPicker();

  await selectOption('No genre');

  expect(await saveAndReadGenre()).toBeNull();
});

test('selects a new genre with its name and icon', async () => {
  const { saveAndReadGenre } = await openPicker();

  await pressButton('New');
  await typeText('Name', 'Pottery');
  await selectOption('Art');
  await pressButton('Save');

  expect(await saveAndReadGenre()).toMatchObject({ name: 'Pottery', iconKey: 'palette-outline' });
});

test('lists a created genre as selected when it opens again', async () => {
  await openPicker();
  await pressButton('New');
  await typeText('Name', 'Pottery');
  await pressButton('Save');

  await pressButton('Pottery, Genre');

  expect(await screen.findByLabelText('Pottery')).toBeChecked();
});

test('offers to create the typed name when nothing matches', async () => {
  await openPicker();

  await typeText('Search genres', ' Sumo ');
  await pressButton('Create “Sumo”');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sumo');
});

test.each([
  [' ', 'Enter a name.'],
  ['x'.repeat(31), 'A genre name can have up to 30 characters.'],
  ['CAFE', 'There is already a genre with this name.'],
])('rejects the new name "%s"', async (name, expectedMessage) => {
  await openPicker();

  await pressButton('New');
  await typeText('Name', name);
  await pressButton('Save');

  await expectText(expectedMessage);
});

test('a failed save keeps the typed name and says why', async () => {
  const { context } = await openPicker();
  failStatement(context.sqlDriver, 'insert into "genre"');

  await pressButton('New');
  await typeText('Name', 'Pottery');
  await pressButton('Save');

  await expectText(/^This could not be saved/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pottery');
});

test('asks before a typed name is discarded', async () => {
  await openPicker();

  await pressButton('New');
  await typeText('Name', 'Pottery');
  await pressButton('Close');

  await expectText('Discard changes?');
});
