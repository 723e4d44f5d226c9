import { buildRule } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { readTagCounts, readTagId } from '../../../test/support/genresAndTags';
import { failStatement } from '../../../test/support/queryInspection';
import { readEvent, seedEvent } from '../../../test/support/seedData';
import { createSeriesFixture } from '../../../test/support/seriesFixture';
import { renameTag } from './renameTag';

async function renameTagByName(context, oldName, name) {
  await renameTag(context, { tagId: await readTagId(context, oldName), name });
}

/** Seeds one event with `tagNames`, renames its tag `gig`, and resolves with the event's tags. */
async function renameGigTag(tagNames, newName) {
  const context = await createTestContext();
  const eventId = await seedEvent(context, { tagNames });
  await renameTagByName(context, 'gig', newName);
  return (await readEvent(context, eventId)).tagNames;
}

describe('with an unused name', () => {
  test('keeps the index of the tag on its events', async () => {
    expect(await renameGigTag(['gig', 'solo'], 'show')).toEqual(['show', 'solo']);
  });

  test('drops a typed leading #', async () => {
    expect(await renameGigTag(['gig'], ' ＃show ')).toEqual(['show']);
  });

  test('can change only the letter case', async () => {
    expect(await renameGigTag(['gig'], 'GIG')).toEqual(['GIG']);
  });

  test('keeps names that differ by an accent apart', async () => {
    expect(await renameGigTag(['gig', 'cafe'], 'café')).toEqual(['café', 'cafe']);
  });

  test('rejects a blank name', async () => {
    await expect(renameGigTag(['gig'], ' # ')).rejects.toThrow('nameRequired');
  });

  test('applies to occurrences that a series generates later', async () => {
    const series = await createSeriesFixture({
      tagNames: ['gig'],
      recurrence: buildRule({ freq: 'yearly' }),
    });

    await renameTagByName(series.context, 'gig', 'show');
    await series.relaunchApp('2028-03-02');

    expect(await series.readField('tagNames')).toEqual([['show'], ['show'], ['show']]);
  });
});

describe('with the name of another tag', () => {
  test('merges the tags and counts an event with both once', async () => {
    const context = await createTestContext();
    await seedEvent(context, { tagNames: ['gig'] });
    await seedEvent(context, { tagNames: ['live'] });
    await seedEvent(context, { tagNames: ['gig', 'live'] });

    await renameTagByName(context, 'gig', 'live');

    expect(await readTagCounts(context)).toEqual({ live: 3 });
  });

  test('matches after NFKC and lower-casing, and keeps the existing spelling', async () => {
    expect(await renameGigTag(['gig', 'live'], 'ＬＩＶＥ')).toEqual(['live']);
  });

  test.each([
    { tagNames: ['gig', 'solo', 'live'], expectedNames: ['live', 'solo'] },
    { tagNames: ['live', 'solo', 'gig'], expectedNames: ['live', 'solo'] },
    { tagNames: ['solo', 'gig', 'art', 'live'], expectedNames: ['solo', 'live', 'art'] },
  ])('keeps the lower index of the two in $tagNames', async ({ tagNames, expectedNames }) => {
    expect(await renameGigTag(tagNames, 'live')).toEqual(expectedNames);
  });

  test('applies to a series whose template spells the tag differently', async () => {
    const series = await createSeriesFixture({ tagNames: ['gig'], recurrence: null });
    await seedEvent(series.context, {
      date: '2027-04-01',
      tagNames: ['GIG', 'solo', 'live'],
      recurrence: buildRule({ freq: 'yearly' }),
    });

    await renameTagByName(series.context, 'gig', 'live');
    await series.relaunchApp('2028-04-02');

    expect((await series.readOccurrence('2029-04-01')).tagNames).toEqual(['live', 'solo']);
  });

  test('changes nothing when a template cannot be written', async () => {
    const { context } = await createSeriesFixture({ tagNames: ['gig', 'live'] });
    failStatement(context.sqlDriver, 'insert into "recurrence"');

    await expect(renameTagByName(context, 'gig', 'live')).rejects.toThrow('failed');

    expect(await readTagCounts(context)).toEqual({ gig: 5, live: 5 });
  });
});
