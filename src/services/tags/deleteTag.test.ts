import { buildRule } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { readTagCounts, readTagId } from '../../../test/support/genresAndTags';
import { failStatement } from '../../../test/support/queryInspection';
import { editEvent, readEvent, seedEvent } from '../../../test/support/seedData';
import { createSeriesFixture } from '../../../test/support/seriesFixture';
import { deleteTag } from './deleteTag';

test('keeps the events and the order of their other tags', async () => {
  const context = await createTestContext();
  const eventId = await seedEvent(context, { tagNames: ['gig', 'solo', 'art'] });

  await deleteTag(context, await readTagId(context, 'gig'));

  expect((await readEvent(context, eventId)).tagNames).toEqual(['solo', 'art']);
});

test('a tag that is added afterwards comes last', async () => {
  const context = await createTestContext();
  const eventId = await seedEvent(context, { tagNames: ['gig', 'live', 'solo'] });
  await deleteTag(context, await readTagId(context, 'gig'));
  await deleteTag(context, await readTagId(context, 'live'));

  await editEvent(context, eventId, { tagNames: ['solo', 'art'] });

  expect((await readEvent(context, eventId)).tagNames).toEqual(['solo', 'art']);
});

test('an extended series does not recreate the tag', async () => {
  const { context, relaunchApp } = await createSeriesFixture({
    tagNames: ['gig', 'solo'],
    recurrence: buildRule({ freq: 'yearly' }),
  });

  await deleteTag(context, await readTagId(context, 'gig'));
  await relaunchApp('2028-03-02');

  expect(await readTagCounts(context)).toEqual({ solo: 3 });
});

test('changes nothing when a template cannot be written', async () => {
  const { context } = await createSeriesFixture({ tagNames: ['gig'] });
  const tagId = await readTagId(context, 'gig');
  failStatement(context.sqlDriver, 'insert into "recurrence"');

  await expect(deleteTag(context, tagId)).rejects.toThrow('failed');

  expect(await readTagCounts(context)).toEqual({ gig: 5 });
});
