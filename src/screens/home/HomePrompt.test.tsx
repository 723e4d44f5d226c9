import { screen, waitFor } from '@testing-library/react-native';

import { expectText, pressButton } from '../../../test/screens/controls';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedNumberedEvents } from '../../../test/support/eventListing';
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
