import { range } from 'es-toolkit';

import { buildRule } from '../../../test/builders/events';
import { seedChecklist, seedEventWithChecklist } from '../../../test/support/checklists';
import { createTestContext } from '../../../test/support/createTestContext';
import { editEvent } from '../../../test/support/seedData';
import { updateSettings } from '../../database/repositories/settingsRepository';
import { addDaysToDate } from '../../domain/dates';
import { rescheduleReminders } from './rescheduleReminders';

const ITEM = { text: 'Pay for the ticket', dueDate: '2027-01-10', dueTime: '23:00' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('names the item and its event an hour before dueTime, with the reminder off', async () => {
  const eventId = await seedEventWithChecklist(context, [ITEM]);

  await rescheduleReminders(context);

  expect(context.notifier.pendingDeadlines).toMatchObject([
    {
      date: '2027-01-10',
      time: '22:00',
      title: 'Pay for the ticket',
      body: 'Dome Final · due at 23:00',
      eventId,
    },
  ]);
});

test('uses reminderTime for an item without dueTime', async () => {
  await updateSettings(context.database, { reminderTime: '07:15' });
  await seedEventWithChecklist(context, [{ dueDate: '2027-01-10' }]);

  await rescheduleReminders(context);

  expect(context.notifier.pendingDeadlines).toMatchObject([
    { date: '2027-01-10', time: '07:15', body: 'Dome Final · due today' },
  ]);
});

test.each([
  ['is done', { ...ITEM, isDone: true }],
  ['has no dueDate', { dueDate: null }],
  ['has a past notification time', { dueDate: '2027-01-09', dueTime: '09:30' }],
])('skips an item that %s', async (_description, item) => {
  await seedEventWithChecklist(context, [item]);

  await rescheduleReminders(context);

  expect(context.notifier.pendingDeadlines).toEqual([]);
});

test('schedules the nearest 48 of 60 items', async () => {
  const items = range(60).map(index => ({ ...ITEM, dueDate: addDaysToDate('2027-01-10', index) }));
  await seedEventWithChecklist(context, items.reverse());

  await rescheduleReminders(context);

  expect(context.notifier.pendingDeadlines).toHaveLength(48);
  expect(context.notifier.pendingDeadlines.at(-1).date).toBe('2027-02-26');
});

test('shares the 48 notifications with the daily reminder, nearest first', async () => {
  await updateSettings(context.database, { reminderEnabled: true });
  const items = [ITEM, { dueDate: '2028-06-01' }];
  await seedEventWithChecklist(context, items, { recurrence: buildRule({ freq: 'weekly' }) });

  await rescheduleReminders(context);

  expect(context.notifier.pendingDeadlines).toMatchObject([{ date: '2027-01-10' }]);
  expect(context.notifier.pendingNotifications).toHaveLength(47);
});

describe('with a pending notification of each kind', () => {
  let eventId;

  beforeEach(async () => {
    await updateSettings(context.database, { reminderEnabled: true });
    eventId = await seedEventWithChecklist(context, [ITEM]);
    await rescheduleReminders(context);
  });

  async function countPendingNotifications() {
    await rescheduleReminders(context);
    const { pendingNotifications, pendingDeadlines } = context.notifier;
    return { dailyReminder: pendingNotifications.length, deadline: pendingDeadlines.length };
  }

  test('the reminder switch cancels only the daily reminder', async () => {
    await updateSettings(context.database, { reminderEnabled: false });

    expect(await countPendingNotifications()).toEqual({ dailyReminder: 0, deadline: 1 });
  });

  test('a blocked reminder channel cancels only the daily reminder', async () => {
    jest.spyOn(context.notifier, 'getPermissionStatus').mockImplementation(async kind => ({
      isGranted: kind === 'deadline',
      canScheduleExactly: true,
    }));

    expect(await countPendingNotifications()).toEqual({ dailyReminder: 0, deadline: 1 });
  });

  test('a revoked permission cancels both', async () => {
    context.notifier.permissionStatus.isGranted = false;

    expect(await countPendingNotifications()).toEqual({ dailyReminder: 0, deadline: 0 });
  });

  test('a done item cancels only its notification', async () => {
    await seedChecklist(context, eventId, [{ ...ITEM, isDone: true }]);

    expect(await countPendingNotifications()).toEqual({ dailyReminder: 1, deadline: 0 });
  });

  test('a new event title replaces the text', async () => {
    await editEvent(context, eventId, { title: 'Encore' });

    await rescheduleReminders(context);

    expect(context.notifier.pendingDeadlines).toMatchObject([{ body: 'Encore · due at 23:00' }]);
  });

  test('unchanged data schedules nothing', async () => {
    const scheduleDeadline = jest.spyOn(context.notifier, 'scheduleDeadline');

    await rescheduleReminders(context);

    expect(scheduleDeadline).not.toHaveBeenCalled();
  });
});
