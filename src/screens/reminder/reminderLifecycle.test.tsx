import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../../App';
import { performAction, pressButton, typeText } from '../../../test/screens/controls';
import { openFirstDetail } from '../../../test/screens/detailActions';
import { openNewEvent, openSavedEvent, saveForm } from '../../../test/screens/editorActions';
import { findCard } from '../../../test/screens/homeActions';
import { pickDate } from '../../../test/screens/pickerActions';
import { renderApp } from '../../../test/screens/renderApp';
import { expectDayEvents } from '../../../test/screens/scheduleActions';
import { enterForeground } from '../../../test/screens/systemEvents';
import { createTestContext } from '../../../test/support/createTestContext';
import { buildDeviceLocale } from '../../../test/support/createTestDependencies';
import { seedEvent } from '../../../test/support/seedData';
import { updateSettings } from '../../database/repositories/settingsRepository';
import { i18n } from '../../i18n';

let context;

beforeEach(async () => {
  context = await createTestContext({ getDeviceLocale: jest.fn(() => buildDeviceLocale()) });
  await updateSettings(context.database, { reminderEnabled: true, reminderTime: '20:00' });
  await seedEvent(context, { date: '2027-01-20' });
});

function expectPendingNotifications(expectedNotifications) {
  return waitFor(() =>
    expect(context.notifier.pendingNotifications).toMatchObject(expectedNotifications),
  );
}

describe('rescheduling', () => {
  test('runs at launch', async () => {
    await renderApp(context);

    await expectPendingNotifications([{ date: '2027-01-20', time: '20:00', count: 1 }]);
  });

  test('runs on foreground', async () => {
    await renderApp(context);
    await expectPendingNotifications([{ date: '2027-01-20' }]);
    await context.notifier.cancelAll();

    await enterForeground();

    await expectPendingNotifications([{ date: '2027-01-20' }]);
  });

  test('runs after an event is created', async () => {
    await openNewEvent(context);
    await typeText('Title', 'Picnic');

    await saveForm();

    await expectPendingNotifications([{ date: '2027-01-09' }, { date: '2027-01-20' }]);
  });

  test('runs after an event is moved', async () => {
    await openSavedEvent(context);
    await pickDate('Date', '2027-02-01');

    await saveForm();

    await expectPendingNotifications([{ date: '2027-02-01' }]);
  });

  test('runs after an event is deleted', async () => {
    await openSavedEvent(context);
    await expectPendingNotifications([{ date: '2027-01-20' }]);

    await pressButton('Delete event');
    await pressButton('Delete');

    await expectPendingNotifications([]);
  });

  test('runs after an event is copied', async () => {
    await openFirstDetail(context);
    await pressButton('Copy');

    await pressButton('Copy 1 event');

    await expectPendingNotifications([{ date: '2027-01-20', count: 2 }]);
  });

  test('runs in the new language after a language change', async () => {
    let scheduledLanguage;
    jest.spyOn(context.notifier, 'schedule').mockImplementation(async () => {
      scheduledLanguage = i18n.language;
    });
    await renderApp(context);

    context.getDeviceLocale.mockReturnValue(buildDeviceLocale({ languageTag: 'ja-JP' }));
    await enterForeground();

    await waitFor(() => expect(scheduledLanguage).toBe('ja'));
  });

  test('does not fail the save when it fails', async () => {
    jest.spyOn(context.notifier, 'schedule').mockRejectedValue(new Error('service unavailable'));
    await openNewEvent(context);
    await typeText('Title', 'Picnic');

    await saveForm();

    expect(await findCard('Picnic')).toBeOnTheScreen();
  });
});

describe('a pressed notification', () => {
  test('opens its day when it launched the app', async () => {
    jest.spyOn(context.notifier, 'subscribeToPress').mockImplementationOnce(listener => {
      listener({ date: '2027-01-20' });
      return jest.fn();
    });

    render(<App dependencies={context} />);

    await expectDayEvents(['Summer Fest, All day, Went']);
  });

  test('opens its day above an Editor, which keeps its text', async () => {
    await openNewEvent(context);
    await typeText('Title', 'Picnic');

    await performAction(() => context.notifier.pressNotification('2027-01-20'));

    await expectDayEvents(['Summer Fest, All day, Went']);
    await pressButton('Back');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Picnic');
  });

  test('opens its day above a sheet, which keeps its text', async () => {
    await openNewEvent(context);
    await pressButton('Add budget item');
    await typeText('Budget', '1200');

    await performAction(() => context.notifier.pressNotification('2027-01-20'));

    await expectDayEvents(['Summer Fest, All day, Went']);
    await pressButton('Back');
    expect(await screen.findByLabelText('Budget')).toHaveDisplayValue('1200');
  });

  test('shows its day while the Day Schedule is at another month', async () => {
    await renderApp(context);
    await pressButton('Calendar');
    await pressButton('January, show the month');
    await pressButton('Next month');

    await performAction(() => context.notifier.pressNotification('2027-01-20'));

    expect(await screen.findByLabelText('Wednesday 20 January 2027, Went')).toBeSelected();
  });
});
