import { screen } from '@testing-library/react-native';

import { getBuiltInGenreId } from '../../../test/builders/events';
import { expectText, pressButton, selectOption, typeText } from '../../../test/screens/controls';
import { openSettingsRow } from '../../../test/screens/settingsActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedGenre } from '../../../test/support/genresAndTags';
import { seedEvent } from '../../../test/support/seedData';
import * as genreRepository from '../../database/repositories/genreRepository';

/** Seeds a user genre with two events and Jazz with one, and returns a reader of the user genre. */
async function openGenres(userGenreName = 'Pottery') {
  const context = await createTestContext();
  const genreId = await seedGenre(context, userGenreName);
  await seedEvent(context, { genreId });
  await seedEvent(context, { genreId, list: 'want' });
  await seedEvent(context, { genreId: getBuiltInGenreId('Jazz') });
  await openSettingsRow(context, /^Genres, 65$/);
  return () => genreRepository.findGenre(context.database, genreId);
}

test('shows the event count of each genre', async () => {
  await openGenres();

  expect(await screen.findByLabelText('Pottery, 2 events')).toBeOnTheScreen();
  expect(screen.getByLabelText('Jazz, 1 event')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gig, 0 events')).toBeOnTheScreen();
});

test('offers no action for a built-in genre', async () => {
  await openGenres();
  await screen.findByLabelText('Jazz, 1 event');

  expect(screen.queryByRole('button', { name: /^Jazz/ })).toBeNull();
});

test('lists a new genre', async () => {
  await openGenres();

  await pressButton('New');
  await typeText('Name', 'Sumo');
  await pressButton('Save');

  expect(await screen.findByLabelText('Sumo, 0 events')).toBeOnTheScreen();
});

test('renames a user genre', async () => {
  await openGenres();

  await pressButton('Pottery, 2 events');
  await typeText('Name', 'Ceramics');
  await pressButton('Save');

  expect(await screen.findByLabelText('Ceramics, 2 events')).toBeOnTheScreen();
});

test('changes the icon of a user genre whose name a built-in genre shares', async () => {
  const readGenre = await openGenres('wine');

  await pressButton('wine, 2 events');
  await selectOption('Camping');
  await pressButton('Save');

  await expectText('Saved “wine”');
  expect(await readGenre()).toMatchObject({ iconKey: 'tent' });
});

test('deletes a user genre after a confirmation that counts its events', async () => {
  const readGenre = await openGenres();

  await pressButton('Pottery, 2 events');
  await pressButton('Delete genre');
  await expectText('Its 2 events are kept, without a genre.');
  await pressButton('Delete');

  await expectText('Deleted “Pottery”');
  expect(await readGenre()).toBeNull();
});

test('loads the list again after a failure', async () => {
  const context = await createTestContext();
  jest.spyOn(genreRepository, 'listGenreUsage').mockRejectedValueOnce(new Error('I/O'));
  await openSettingsRow(context, /^Genres/);
  await expectText('This could not be loaded');

  await pressButton('Try again');

  expect(await screen.findByLabelText('Concert, 0 events')).toBeOnTheScreen();
});
