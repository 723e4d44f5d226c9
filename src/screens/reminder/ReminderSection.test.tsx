import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/screens/controls';
import { pickTime } from '../../../test/screens/pickerActions';
import { openSettings } from '../../../test/screens/settingsActions';
import { enterForeground } from '../../../test/screens/systemEvents';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';
import { updateSettings } from '../../database/repositories/settingsRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await seedEvent(context, { date: '2027-01-10' });
});

async function openReminderSettings({ reminderEnabled }) {
  await updateSettings(context.database, { reminderEnabled });
  await openSettings(context);
}

function expectPendingTimes(expectedTimes) {
  return waitFor(() =>
    expect(context.notifier.pendingNotifications.map(({ time }) => time)).toEqual(expectedTimes),
  );
}

async function expectDeniedState() {
  await screen.findByRole('link', { name: /^Open system settings/ });
  await waitFor(() => expect(screen.getByLabelText('Daily reminder')).not.toBeChecked());
}

test('requests the permission and schedules when the switch is turned on', async () => {
  context.notifier.permissionStatus.isGranted = false;
  context.notifier.grantsPermissionOnRequest = true;
  await openReminderSettings({ reminderEnabled: false });

  await pressControl('switch', 'Daily reminder');

  await screen.findByText('Notifications are allowed');
  await expectPendingTimes(['08:00']);
});

test('cancels the notifications when the switch is turned off', async () => {
  await openReminderSettings({ reminderEnabled: true });
  await expectPendingTimes(['08:00']);

  await pressControl('switch', 'Daily reminder');

  await expectPendingTimes([]);
});

test('reschedules at a new time', async () => {
  await openReminderSettings({ reminderEnabled: true });

  await pickTime('Time', '18:30');

  await expectPendingTimes(['18:30']);
});

test('shows no link to system settings before the permission was requested', async () => {
  context.notifier.permissionStatus.isGranted = false;

  await openReminderSettings({ reminderEnabled: false });

  await screen.findByText(/^Notifications are not allowed/);
  expect(screen.queryByText('Open system settings')).toBeNull();
});

test('turns the switch off and links to system settings when the permission is denied', async () => {
  context.notifier.permissionStatus.isGranted = false;
  await openReminderSettings({ reminderEnabled: false });

  await pressControl('switch', 'Daily reminder');

  await expectDeniedState();
  await pressControl('link', /^Open system settings/);
  expect(context.notifier.openedSettings).toEqual(['notifications']);
});

test('detects a revoked permission on foreground', async () => {
  await openReminderSettings({ reminderEnabled: true });
  await screen.findByText('Notifications are allowed');

  context.notifier.permissionStatus.isGranted = false;
  await enterForeground();

  await expectDeniedState();
});

test('explains a permission that was revoked before the launch', async () => {
  context.notifier.permissionStatus.isGranted = false;

  await openReminderSettings({ reminderEnabled: true });

  await expectDeniedState();
});

test('links to the exact-alarm permission when the reminder may be late', async () => {
  context.notifier.permissionStatus.canScheduleExactly = false;
  await openReminderSettings({ reminderEnabled: true });

  await pressControl('link', /may be up to an hour late/);

  expect(context.notifier.openedSettings).toEqual(['exactAlarms']);
});

test('offers a retry when scheduling fails', async () => {
  jest.spyOn(context.notifier, 'schedule').mockRejectedValueOnce(new Error('alarm limit'));
  await openReminderSettings({ reminderEnabled: true });
  await screen.findByText('The reminder could not be set.');

  await pressButton('Try again');

  await expectPendingTimes(['08:00']);
});
