import { fireEvent, screen } from '@testing-library/react-native';

import type { EventDraft } from '../../src/domain/events/eventDraft';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedEvent } from '../support/seedData';
import { advanceFrame, pressControl } from './controls';
import { renderApp } from './renderApp';

/** Saves the events, by default in Want, on a fresh install and shows that list. */
export async function openWant(drafts: Partial<EventDraft>[]): Promise<TestContext> {
  const context = await createTestContext();
  for (const draft of drafts) {
    await seedEvent(context, { list: 'want', ...draft });
  }
  await renderApp(context);
  await pressControl('tab', 'Want');
  await screen.findAllByTestId('event-card');
  await advanceFrame();
  return context;
}

export async function openWantDetail(draft: Partial<EventDraft>): Promise<TestContext> {
  const context = await openWant([draft]);
  fireEvent.press(screen.getAllByTestId('event-card')[0]);
  await screen.findByLabelText('More actions');
  await advanceFrame();
  return context;
}
