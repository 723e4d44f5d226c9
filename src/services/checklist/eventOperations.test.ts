import { noop } from 'es-toolkit';

import { restoreArchive } from '../../../test/support/backupArchives';
import {
  readChecklist,
  seedChecklist,
  seedEventWithChecklist,
} from '../../../test/support/checklists';
import { createTestContext } from '../../../test/support/createTestContext';
import { readListedTitles } from '../../../test/support/eventListing';
import { buildRule } from '../../../test/builders/events';
import { editEvent, readAllEvents } from '../../../test/support/seedData';
import { createSeriesFixture } from '../../../test/support/seriesFixture';
import { parseSearchQuery } from '../../domain/search';
import { createBackup } from '../backup/createBackup';
import { previewEventDeletion } from '../events/deleteEvent';
import { copyEvents } from '../schedule/copyEvents';

const ITEM = { text: 'Enter the lottery', isDone: true, dueDate: '2027-01-10', dueTime: '23:00' };

describe('an event with a checklist', () => {
  let context;
  let eventId;

  beforeEach(async () => {
    context = await createTestContext();
    eventId = await seedEventWithChecklist(context, [ITEM]);
  });

  test('keeps its items and due dates when the Editor saves a new date', async () => {
    await editEvent(context, eventId, { date: '2027-03-01' });

    expect(await readChecklist(context, eventId)).toMatchObject([ITEM]);
  });

  test('passes no item to its new occurrences', async () => {
    await editEvent(context, eventId, { recurrence: buildRule({ until: '2027-02-06' }) });

    const events = await readAllEvents(context);
    expect(events.map(event => event.checklistItems.length)).toEqual([1, 0]);
  });

  test('is copied with open items and shifted due dates', async () => {
    const [copy] = await copyEvents(context, {
      eventIds: [eventId],
      sourceDate: '2027-01-30',
      targetDate: '2027-02-06',
      list: 'want',
    });

    expect(await readChecklist(context, copy.id)).toMatchObject([
      { ...ITEM, isDone: false, dueDate: '2027-01-17' },
    ]);
  });

  test('is copied to Someday without due dates', async () => {
    const request = {
      eventIds: [eventId],
      sourceDate: '2027-01-30',
      targetDate: null,
      list: 'want',
    };

    const [copy] = await copyEvents(context, request);

    expect(await readChecklist(context, copy.id)).toMatchObject([{ dueDate: null, dueTime: null }]);
  });

  test('matches a search for the text of an item', async () => {
    const titles = await readListedTitles(context, {
      list: 'want',
      search: parseSearchQuery('LOTTERY'),
    });

    expect(titles).toEqual(['Dome Final']);
  });

  describe('after a restore on another device', () => {
    let otherContext;

    beforeEach(async () => {
      otherContext = await createTestContext();
      await restoreArchive(otherContext, (await createBackup(context, noop)).path);
    });

    test('has the same items', async () => {
      expect(await readChecklist(otherContext, eventId)).toMatchObject([ITEM]);
    });

    test('matches a search for the text of an item', async () => {
      const titles = await readListedTitles(otherContext, {
        list: 'want',
        search: parseSearchQuery('lottery'),
      });

      expect(titles).toEqual(['Dome Final']);
    });
  });
});

describe('an occurrence with a checklist', () => {
  let series;

  beforeEach(async () => {
    series = await createSeriesFixture();
    await seedChecklist(series.context, (await series.readOccurrence('2027-03-22')).id, [ITEM]);
  });

  test('stays after an earlier until', async () => {
    await series.changeRule('2027-03-01', { until: '2027-03-08' });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-08', '03-22']);
  });

  test('keeps its due dates when All future moves it', async () => {
    await series.editOccurrence('2027-03-08', 'allFuture', { date: '2027-03-10' });

    expect((await series.readOccurrence('2027-03-24')).checklistItems).toMatchObject([ITEM]);
  });

  test('has its items counted before All future deletes it', async () => {
    const { id } = await series.readOccurrence('2027-03-08');

    const summary = await previewEventDeletion(series.context, { eventId: id, scope: 'allFuture' });

    expect(summary.checklistItemCount).toBe(1);
  });
});
