import { createTestContext } from '../../../test/support/createTestContext';
import { seedNumberedEvents } from '../../../test/support/eventListing';
import { readTagCounts, seedGenre } from '../../../test/support/genresAndTags';
import { recordStatements } from '../../../test/support/queryInspection';
import { readAllEvents, readEvent, seedEvent } from '../../../test/support/seedData';
import { createSeriesFixture } from '../../../test/support/seriesFixture';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { addSelectionTag, setSelectionGenre, undoSelectionEdit } from './editSelection';

const EDITS = {
  setSelectionGenre: async (context, eventIds) =>
    setSelectionGenre(context, { eventIds, genreId: await seedGenre(context, 'Rakugo') }),
  addSelectionTag: (context, eventIds) => addSelectionTag(context, { eventIds, tagName: 'live' }),
};

describe('setSelectionGenre', () => {
  test('changes only eventIds', async () => {
    const context = await createTestContext();
    const genreId = await seedGenre(context, 'Rakugo');
    const [firstId, , thirdId] = await seedNumberedEvents(context, 3);

    await setSelectionGenre(context, { eventIds: [firstId, thirdId], genreId });

    const events = await readAllEvents(context);
    expect(events.map(event => event.genreId)).toEqual([genreId, null, genreId]);
  });

  test('a null genreId clears the genre', async () => {
    const context = await createTestContext();
    const eventId = await seedEvent(context, { genreId: await seedGenre(context, 'Rakugo') });

    await setSelectionGenre(context, { eventIds: [eventId], genreId: null });

    expect((await readEvent(context, eventId)).genreId).toBeNull();
  });

  test('an occurrence that already has the genre gets no This one edit', async () => {
    const series = await createSeriesFixture();
    const eventIds = await series.readField('id');

    await setSelectionGenre(series.context, { eventIds, genreId: null });

    expect(await series.readField('isModified')).not.toContain(true);
  });
});

describe('addSelectionTag', () => {
  test('appends the tag to the existing ones', async () => {
    const context = await createTestContext();
    const eventId = await seedEvent(context, { tagNames: ['tokyo', 'jazz'] });

    await addSelectionTag(context, { eventIds: [eventId], tagName: 'live' });

    expect((await readEvent(context, eventId)).tagNames).toEqual(['tokyo', 'jazz', 'live']);
  });

  test('reuses a tag whose name differs in case, width and a leading #', async () => {
    const context = await createTestContext();
    const eventIds = [await seedEvent(context, { tagNames: ['live'] }), await seedEvent(context)];

    await addSelectionTag(context, { eventIds, tagName: '＃ＬＩＶＥ' });

    expect(await readTagCounts(context)).toEqual({ live: 2 });
  });

  test('an occurrence that already has the tag gets no This one edit', async () => {
    const series = await createSeriesFixture({ tagNames: ['live'] });
    const eventIds = await series.readField('id');

    await addSelectionTag(series.context, { eventIds, tagName: 'live' });

    expect(await series.readField('isModified')).not.toContain(true);
  });
});

describe.each(Object.entries(EDITS))('%s', (_name, applyEdit) => {
  async function editThirdOccurrence() {
    const series = await createSeriesFixture();
    await applyEdit(series.context, [(await series.readOccurrence('2027-03-15')).id]);
    return series;
  }

  async function countStatements(eventCount) {
    const context = await createTestContext();
    const eventIds = await seedNumberedEvents(context, eventCount);
    return (await recordStatements(context.sqlDriver, () => applyEdit(context, eventIds))).length;
  }

  test('is a This one edit of an occurrence', async () => {
    const series = await editThirdOccurrence();

    expect(await series.readField('isModified')).toEqual([false, false, true, false, false]);
  });

  test('keeps the occurrence from being removed by an earlier until', async () => {
    const series = await editThirdOccurrence();

    await series.changeRule('2027-03-01', { until: '2027-03-02' });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-15']);
  });

  test('does not reach occurrences that are generated later', async () => {
    const series = await editThirdOccurrence();

    await series.changeRule('2027-03-01', { until: '2027-04-05' });

    expect(await series.readOccurrence('2027-04-05')).toMatchObject({
      genreId: null,
      tagNames: [],
    });
  });

  test('does not reach the activities of a trip', async () => {
    const context = await createTestContext();
    const tripId = await seedTrip(context);
    const activityId = await seedActivity(context, tripId);

    await applyEdit(context, [tripId]);

    expect(await readEvent(context, activityId)).toMatchObject({ genreId: null, tagNames: [] });
  });

  test('is reverted by undoSelectionEdit', async () => {
    const series = await createSeriesFixture();
    const { context } = series;
    const genreId = await seedGenre(context, 'Madrigals');
    await series.editOccurrence('2027-03-08', 'thisOne', { genreId, tagNames: ['live'] });
    const expectedEvents = await readAllEvents(context);

    await undoSelectionEdit(context, await applyEdit(context, await series.readField('id')));

    expect(await readAllEvents(context)).toEqual(expectedEvents);
  });

  test('takes as many statements for 600 events as for one', async () => {
    expect(await countStatements(600)).toBe(await countStatements(1));
  });
});
