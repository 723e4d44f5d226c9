import { screen, waitFor } from '@testing-library/react-native';

import { expectText, pressButton, pressControl } from '../../../test/screens/controls';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedNumberedEvents } from '../../../test/support/eventListing';
import { seedEvent } from '../../../test/support/seedData';
import { getSettings } from '../../database/repositories/settingsRepository';

const PROMPT_TEXT = 'Some changes have had no backup for a month.';
const HINT_TEXT = /^Double-tap an event/;

async function launchAfter30Days(eventCount) {
  const context = await createTestContext();
  await seedNumberedEvents(context, eventCount);
  context.clock.setCurrentTime('2027-02-08T09:00');
  await renderApp(context);
  return context;
}

test('shows the backup prompt instead of the gesture hint with 10 events', async () => {
  await launchAfter30Days(10);

  await expectText(PROMPT_TEXT);
  expect(screen.queryByText(HINT_TEXT)).toBeNull();
});

test('shows no backup prompt with 9 events', async () => {
  await launchAfter30Days(9);

  await expectText(HINT_TEXT);
  expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
});

test('a dismissal hides the backup prompt and stores its date', async () => {
  const { database } = await launchAfter30Days(10);

  await pressButton('Close');

  await waitFor(() => expect(screen.queryByText(PROMPT_TEXT)).toBeNull());
  expect((await getSettings(database)).backupPromptDismissedDate).toBe('2027-02-08');
});

test('a backup from the prompt hides it', async () => {
  await launchAfter30Days(10);

  await pressButton('Back up');
  await pressButton('Save to files');

  await expectText('Backup saved');
  await waitFor(() => expect(screen.queryByText(PROMPT_TEXT)).toBeNull());
});

test('shows the backup prompt instead of On this day', async () => {
  const context = await createTestContext();
  await seedNumberedEvents(context, 10, () => ({ date: '2025-02-08' }));
  context.clock.setCurrentTime('2027-02-08T09:00');

  await renderApp(context);

  await expectText(PROMPT_TEXT);
  expect(screen.queryByText('On this day')).toBeNull();
});

test('shows the gesture hint only after On this day is dismissed', async () => {
  const context = await createTestContext();
  await seedEvent(context, { date: '2025-01-09' });
  await renderApp(context);
  await expectText('On this day');
  expect(screen.queryByText(HINT_TEXT)).toBeNull();

  await pressButton('Hide On this day for today');

  await expectText(HINT_TEXT);
});

test('shows "Move all" instead of the gesture hint', async () => {
  const context = await createTestContext();
  await seedNumberedEvents(context, 2, () => ({ list: 'want', date: '2027-01-02' }));
  await renderApp(context);

  await pressControl('tab', 'Want');

  await expectText('Move all');
  expect(screen.queryByText(HINT_TEXT)).toBeNull();
});
