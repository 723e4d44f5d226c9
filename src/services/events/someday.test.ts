import { noop } from 'es-toolkit';

import { buildBudgetItem, buildDestination, buildRule } from '../../../test/builders/events';
import { parseDataFile, readArchive, restoreArchive } from '../../../test/support/backupArchives';
import { createTestContext } from '../../../test/support/createTestContext';
import { buildDeviceLocale } from '../../../test/support/createTestDependencies';
import { readAllPages, readListedTitles } from '../../../test/support/eventListing';
import { editEvent, readEvent, seedEvent } from '../../../test/support/seedData';
import { listAnniversaryEvents } from '../../database/repositories/eventSummaryRepository';
import {
  listDayEvents,
  listDaySummaries,
  listUpcomingDays,
} from '../../database/repositories/scheduleRepository';
import { toBackupFailure } from '../../domain/backup/BackupError';
import { parseBackupData } from '../../domain/backup/parseBackupData';
import { createFormatter } from '../../i18n/formatter';
import { createBackup } from '../backup/createBackup';
import { writeCalendarFile } from '../exchange/calendarFiles';
import { writeCostFile } from '../exchange/writeCostFile';
import { loadInsights } from '../insights/loadInsights';
import { copyEvents } from '../schedule/copyEvents';

const TODAY = '2027-01-09';

let context;
let somedayEventId;
let datedEventId;

beforeEach(async () => {
  context = await createTestContext();
  somedayEventId = await seedEvent(context, {
    title: 'Northern lights',
    list: 'want',
    date: null,
    budgetItems: [buildBudgetItem({ budgetMinor: 90000, currency: 'EUR' })],
    destinations: [buildDestination()],
  });
  datedEventId = await seedEvent(context, {
    list: 'want',
    startTime: '19:00',
    endTime: '21:00',
    endDate: TODAY,
    budgetItems: [buildBudgetItem()],
  });
});

describe('saving', () => {
  test.each([{ list: 'went' }, { startTime: '19:00' }, { endDate: TODAY }])(
    'refuses a null date with %j',
    async changes => {
      await expect(editEvent(context, somedayEventId, changes)).rejects.toThrow('date can be null');
    },
  );

  test('refuses a null date with a repeat', async () => {
    await expect(editEvent(context, somedayEventId, { recurrence: buildRule() })).rejects.toThrow(
      'date must not be null',
    );
  });

  test.each(['thisOne', 'allFuture'])('refuses a null date for %s of a series', async scope => {
    await editEvent(context, datedEventId, { recurrence: buildRule({ until: '2027-01-16' }) });

    await expect(
      editEvent(
        context,
        datedEventId,
        { date: null, startTime: null, endTime: null, endDate: null },
        scope,
      ),
    ).rejects.toThrow('date must not be null');
  });

  test.each([{ list: 'went' }, { startTime: '19:00' }, { endDate: TODAY }])(
    'the table refuses a null date with %j',
    async columns => {
      const update = context.database.updateTable('event').set(columns).where('date', 'is', null);

      await expect(update.execute()).rejects.toThrow('CHECK constraint failed');
    },
  );
});

describe('Home', () => {
  test('totals Someday apart from each month', async () => {
    const [{ months }] = await readAllPages(context, { list: 'want' });

    expect(months).toMatchObject([
      { month: '2027-01', eventCount: 1, totals: [{ budgetMinor: 8000 }] },
      { month: null, eventCount: 1, totals: [{ budgetMinor: 90000 }] },
    ]);
  });

  test('the Someday filter omits dated events', async () => {
    expect(await readListedTitles(context, { list: 'want', isSomedayOnly: true })).toEqual([
      'Northern lights',
    ]);
  });
});

describe('a Someday event is absent from', () => {
  test('the year filter', async () => {
    expect(await readListedTitles(context, { list: 'want', year: 2027 })).toEqual(['Summer Fest']);
  });

  test('On this day', async () => {
    expect(await listAnniversaryEvents(context.database, TODAY)).toEqual([]);
  });

  test('the Day Schedule', async () => {
    expect(await listDayEvents(context.database, TODAY)).toMatchObject([{ id: datedEventId }]);
  });

  test('the month calendar', async () => {
    expect(
      await listDaySummaries(context.database, { firstDate: '2027-01-01', lastDate: '2027-01-31' }),
    ).toMatchObject([{ eventCount: 1 }]);
  });

  test('the reminder counts', async () => {
    expect(await listUpcomingDays(context.database, TODAY, 48)).toMatchObject([{ eventCount: 1 }]);
  });

  test.each([2027, 'allTime'])('Insights for the period %s', async period => {
    expect(await loadInsights(context, { period, currency: null }, 2027)).toMatchObject({
      years: [2027],
      currencies: ['JPY'],
      wantTotals: { eventCount: 1 },
    });
  });

  test('the calendar export', async () => {
    const file = await writeCalendarFile(context, noop);

    expect(file.eventCount).toBe(1);
    expect(await context.fileStorage.readText(file.path)).not.toContain('Northern lights');
  });
});

test('the cost export lists Someday last, with an empty date', async () => {
  const { path } = await writeCostFile(context, createFormatter('en', buildDeviceLocale()), noop);

  const lines = (await context.fileStorage.readText(path)).trim().split('\r\n');

  expect(lines.at(-1)).toMatch(/^,Northern lights,Want,/);
});

describe('copying', () => {
  async function copyEvent(eventId, sourceDate, targetDate) {
    const [copy] = await copyEvents(context, {
      eventIds: [eventId],
      sourceDate,
      targetDate,
      list: 'went',
    });
    return readEvent(context, copy.id);
  }

  test('a copy to Someday is in Want, without times or an end date', async () => {
    expect(await copyEvent(datedEventId, TODAY, null)).toMatchObject({
      title: 'Summer Fest',
      list: 'want',
      date: null,
      startTime: null,
      endTime: null,
      endDate: null,
    });
  });

  test('a copy from Someday is on the target date', async () => {
    expect(await copyEvent(somedayEventId, null, TODAY)).toMatchObject({
      title: 'Northern lights',
      list: 'went',
      date: TODAY,
    });
  });

  test('a copy within Someday gets the title suffix', async () => {
    expect((await copyEvent(somedayEventId, null, null)).title).toBe('Northern lights (copy)');
  });
});

describe('backup', () => {
  test('restores a Someday event', async () => {
    const targetContext = await createTestContext();

    await restoreArchive(targetContext, (await createBackup(context, noop)).path);

    expect(await readEvent(targetContext, somedayEventId)).toEqual(
      await readEvent(context, somedayEventId),
    );
  });

  test.each([{ list: 'went' }, { recurrenceId: '99999999-9999-4999-8999-999999999999' }])(
    'refuses a null date with %j',
    async fields => {
      const data = parseDataFile(readArchive((await createBackup(context, noop)).path));
      Object.assign(data.events[0], fields);

      expect(await parseBackupData(data, noop).then(() => null, toBackupFailure)).toEqual({
        code: 'invalidRow',
        location: 'events[0].date',
      });
    },
  );
});
