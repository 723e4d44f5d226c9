import { screen, waitFor, within } from '@testing-library/react-native';

import type { EventDraft } from '../../src/domain/events/eventDraft';
import { createTestContext } from '../support/createTestContext';
import { seedEvent } from '../support/seedData';
import { pressButton } from './controls';
import { renderApp } from './renderApp';

/** Launches the app with `drafts` saved, and opens the Day Schedule of today. */
export async function openToday(drafts: Partial<EventDraft>[] = []) {
  const context = await createTestContext();
  for (const draft of drafts) {
    await seedEvent(context, draft);
  }
  await renderApp(context);
  await pressButton('Calendar');
  await screen.findByLabelText('Copy this day');
  return context;
}

/** Waits until the rows of the Day Schedule have `expectedLabels`. */
export async function expectDayEvents(expectedLabels: string[]): Promise<void> {
  await waitFor(() => {
    const labels = screen
      .queryAllByTestId('day-event')
      .map(row => within(row).getByRole('button').props.accessibilityLabel);
    expect(labels).toEqual(expectedLabels);
  });
}
