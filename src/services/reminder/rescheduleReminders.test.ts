import { buildRule } from '../../../test/builders/events';
import { createTestContext, launchContext } from '../../../test/support/createTestContext';
import { editEvent, seedEvent } from '../../../test/support/seedData';
import { setTimeZone } from '../../../test/support/timeZones';
import { getSettings, updateSettings } from '../../database/repositories/settingsRepository';
import { rescheduleReminders } from './rescheduleReminders';

let context;

beforeEach(async () => {
  context = await createTestContext();
  context.clock.setCurrentTime('2027-01-09T07:00');
  await updateSettings(context.database, { reminderEnabled: true, reminderTime: '08:00' });
});

test('schedules each day with its own count from both lists, and skips empty days', async () => {
  await seedEvent(context, { date: '2027-01-09', list: 'went' });
  await seedEvent(context, { date: '2027-01-09', list: 'want' });
  await seedEvent(context, { date: '2027-01-10' });
  await seedEvent(context, { date: '2027-01-12' });

  await rescheduleReminders(context);

  expect(context.notifier.pendingNotifications).toEqual([
    { date: '2027-01-09', time: '08:00', count: 2 },
    { date: '2027-01-10', time: '08:00', count: 1 },
    { date: '2027-01-12', time: '08:00', count: 1 },
  ]);
});

test('counts a multi-day event on each of its remaining days', async () => {
  context.clock.setCurrentTime('2027-05-03T07:00');
  await seedEvent(context, { date: '2027-05-01', endDate: '2027-05-05', list: 'want' });
  await seedEvent(context, { date: '2027-05-04' });

  await rescheduleReminders(context);

  expect(context.notifier.pendingNotifications).toMatchObject([
    { date: '2027-05-03', count: 1 },
    { date: '2027-05-04', count: 2 },
    { date: '2027-05-05', count: 1 },
  ]);
});

test('skips today from the reminder time on', async () => {
  context.clock.setCurrentTime('2027-01-09T08:00');
  await seedEvent(context, { date: '2027-01-09', endDate: '2027-01-10' });

  await rescheduleReminders(context);

  expect(context.notifier.pendingNotifications).toMatchObject([{ date: '2027-01-10' }]);
});

test('schedules at most 48 dates', async () => {
  await seedEvent(context, { recurrence: buildRule({ freq: 'weekly' }) });

  await rescheduleReminders(context);

  expect(context.notifier.pendingNotifications).toHaveLength(48);
});

test('keeps the wall time across the daylight-saving change in Berlin', async () => {
  setTimeZone('Europe/Berlin');
  await seedEvent(context, { date: '2027-03-27', endDate: '2027-03-29' });

  await rescheduleReminders(context);

  expect(context.notifier.pendingNotifications).toMatchObject([
    { date: '2027-03-27', time: '08:00' },
    { date: '2027-03-28', time: '08:00' },
    { date: '2027-03-29', time: '08:00' },
  ]);
});

describe('with a pending notification', () => {
  let eventId;

  beforeEach(async () => {
    eventId = await seedEvent(context, { date: '2027-01-10' });
    await rescheduleReminders(context);
  });

  test('replaces it after its event has moved', async () => {
    await editEvent(context, eventId, { date: '2027-01-20' });

    await rescheduleReminders(context);

    expect(context.notifier.pendingNotifications).toMatchObject([{ date: '2027-01-20' }]);
  });

  test('changes nothing while the data is unchanged', async () => {
    const spies = ['schedule', 'cancel', 'cancelAll'].map(name =>
      jest.spyOn(context.notifier, name),
    );

    await rescheduleReminders(context);

    expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  test('schedules only the day of a new event', async () => {
    await seedEvent(context, { date: '2027-01-12' });
    const schedule = jest.spyOn(context.notifier, 'schedule');

    await rescheduleReminders(context);

    expect(schedule.mock.calls).toEqual([[{ date: '2027-01-12', time: '08:00' }, 1]]);
  });

  test('updates its count without cancelling it', async () => {
    await seedEvent(context, { date: '2027-01-10' });
    const cancel = jest.spyOn(context.notifier, 'cancel');

    await rescheduleReminders(context);

    expect(context.notifier.pendingNotifications).toMatchObject([{ count: 2 }]);
    expect(cancel).not.toHaveBeenCalled();
  });

  test('schedules it again in a new time zone', async () => {
    setTimeZone('Europe/Berlin');
    const schedule = jest.spyOn(context.notifier, 'schedule');

    await rescheduleReminders(context);

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('schedules it again after the exact-alarm permission has changed', async () => {
    context.notifier.permissionStatus.canScheduleExactly = false;
    const schedule = jest.spyOn(context.notifier, 'schedule');

    await rescheduleReminders(context);

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('schedules it again in a new process, which can follow a force stop', async () => {
    const schedule = jest.spyOn(context.notifier, 'schedule');

    await rescheduleReminders(await launchContext(context));

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('calls cancelAll only once after the permission is revoked', async () => {
    context.notifier.permissionStatus.isGranted = false;
    const cancelAll = jest.spyOn(context.notifier, 'cancelAll');

    await rescheduleReminders(context);
    await rescheduleReminders(context);

    expect(cancelAll).toHaveBeenCalledTimes(1);
  });

  test('cancels it when the reminder is off', async () => {
    await updateSettings(context.database, { reminderEnabled: false });

    await rescheduleReminders(context);

    expect(context.notifier.pendingNotifications).toEqual([]);
  });

  test('turns the reminder off when the permission is revoked', async () => {
    context.notifier.permissionStatus.isGranted = false;

    expect(await rescheduleReminders(context)).toBe('permissionDenied');
    expect(await getSettings(context.database)).toMatchObject({ reminderEnabled: false });
    expect(context.notifier.pendingNotifications).toEqual([]);
  });

  test('keeps it when the database cannot be read', async () => {
    jest.spyOn(context.sqlDriver, 'execute').mockRejectedValueOnce(new Error('I/O error'));

    expect(await rescheduleReminders(context)).toBe('failed');
    expect(context.notifier.pendingNotifications).toHaveLength(1);
  });

  test('does not duplicate it under concurrent calls', async () => {
    await Promise.all([rescheduleReminders(context), rescheduleReminders(context)]);

    expect(context.notifier.pendingNotifications).toHaveLength(1);
  });
});

describe('at 08:05, with the 08:00 notification not delivered yet', () => {
  let eventId;

  beforeEach(async () => {
    eventId = await seedEvent(context, { date: '2027-01-09' });
    await rescheduleReminders(context);
    context.clock.setCurrentTime('2027-01-09T08:05');
  });

  test('keeps it at launch', async () => {
    await rescheduleReminders(await launchContext(context));

    expect(context.notifier.pendingNotifications).toEqual([
      { date: '2027-01-09', time: '08:00', count: 1 },
    ]);
  });

  test('counts it among the 48', async () => {
    await seedEvent(context, { date: '2027-01-10', recurrence: buildRule({ freq: 'weekly' }) });

    await rescheduleReminders(context);

    expect(context.notifier.pendingNotifications).toHaveLength(48);
  });

  test('cancels it when today has no event left', async () => {
    await editEvent(context, eventId, { date: '2027-01-20' });

    await rescheduleReminders(context);

    expect(context.notifier.pendingNotifications).toMatchObject([{ date: '2027-01-20' }]);
  });

  test('replaces it when the reminder time changes', async () => {
    await updateSettings(context.database, { reminderTime: '18:00' });

    await rescheduleReminders(context);

    expect(context.notifier.pendingNotifications).toMatchObject([{ time: '18:00' }]);
  });

  test('cancels it on the next day', async () => {
    context.clock.setCurrentTime('2027-01-10T00:00');

    await rescheduleReminders(context);

    expect(context.notifier.pendingNotifications).toEqual([]);
  });
});

test('cancels a notification with the id format of version 1', async () => {
  await seedEvent(context, { date: '2027-01-10' });
  jest.spyOn(context.notifier, 'listPendingIds').mockResolvedValue(['reminder-2027-01-10']);
  const cancel = jest.spyOn(context.notifier, 'cancel');

  await rescheduleReminders(context);

  expect(cancel).toHaveBeenCalledWith('reminder-2027-01-10');
});

test('reports the error of a failed run', async () => {
  const error = new Error('service unavailable');
  jest.spyOn(context.notifier, 'listPendingIds').mockRejectedValue(error);

  await rescheduleReminders(context);

  expect(context.reportedErrors).toEqual([error]);
});

test('coalesces the calls that queue behind a run', async () => {
  const outcomes = await Promise.all(Array.from({ length: 4 }, () => rescheduleReminders(context)));

  expect(outcomes).toEqual(['scheduled', 'skipped', 'skipped', 'scheduled']);
});
