import { buildRule, getBuiltInGenreId } from '../../../test/builders/events';
import { createTestContext, launchContext } from '../../../test/support/createTestContext';
import { seedGenre } from '../../../test/support/genresAndTags';
import { failStatement } from '../../../test/support/queryInspection';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';
import { findGenre } from '../../database/repositories/genreRepository';
import { deleteGenre, saveGenre } from './userGenres';

/** Seeds a user genre with a yearly series of two events. */
async function seedPotterySeries() {
  const context = await createTestContext();
  const genreId = await seedGenre(context, 'Pottery');
  await seedEvent(context, { genreId, recurrence: buildRule({ freq: 'yearly' }) });
  return { context, genreId };
}

async function readGenreIds(context) {
  return (await readAllEvents(context)).map(event => event.genreId);
}

describe('saveGenre', () => {
  test('changes the name and the icon of an existing genre', async () => {
    const { context, genreId } = await seedPotterySeries();

    await saveGenre(context, { id: genreId, name: ' Ceramics ', iconKey: 'tent' });

    expect(await findGenre(context.database, genreId)).toEqual({
      id: genreId,
      name: 'Ceramics',
      iconKey: 'tent',
      builtIn: false,
    });
  });

  test('keeps a renamed genre on its events', async () => {
    const { context, genreId } = await seedPotterySeries();

    await saveGenre(context, { id: genreId, name: 'Ceramics', iconKey: 'tent' });

    expect(await readGenreIds(context)).toEqual([genreId, genreId]);
  });

  test('rejects a built-in genre', async () => {
    const draft = { id: getBuiltInGenreId('Jazz'), name: 'Swing', iconKey: 'tent' };

    await expect(saveGenre(await createTestContext(), draft)).rejects.toThrow(RangeError);
  });
});

describe('deleteGenre', () => {
  test('keeps the events, without a genre', async () => {
    const { context, genreId } = await seedPotterySeries();

    await deleteGenre(context, genreId);

    expect(await readGenreIds(context)).toEqual([null, null]);
  });

  test('a series generates its later occurrences without a genre', async () => {
    const { context, genreId } = await seedPotterySeries();

    await deleteGenre(context, genreId);
    context.clock.setCurrentTime('2028-01-10T09:00');
    await launchContext(context);

    expect(await readGenreIds(context)).toEqual([null, null, null]);
  });

  test('changes nothing when a template cannot be written', async () => {
    const { context, genreId } = await seedPotterySeries();
    failStatement(context.sqlDriver, 'insert into "recurrence"');

    await expect(deleteGenre(context, genreId)).rejects.toThrow('failed');

    expect(await readGenreIds(context)).toEqual([genreId, genreId]);
  });

  test('rejects a built-in genre', async () => {
    const context = await createTestContext();

    await expect(deleteGenre(context, getBuiltInGenreId('Jazz'))).rejects.toThrow(RangeError);
  });
});
