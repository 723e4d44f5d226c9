import { fireEvent, screen } from '@testing-library/react-native';

import type { EventDraft } from '../../src/domain/events/eventDraft';
import type { AppDependencies } from '../../src/interfaces/AppDependencies';
import { createTestContext } from '../support/createTestContext';
import { seedEvent } from '../support/seedData';
import { advanceFrame } from './controls';
import { renderApp } from './renderApp';

/** Launches the app and opens the Detail of the first card in Went. */
export async function openFirstDetail(dependencies: AppDependencies): Promise<void> {
  await renderApp(dependencies);
  const [card] = await screen.findAllByTestId('event-card');
  fireEvent.press(card);
  await screen.findByLabelText('More actions');
  await advanceFrame();
}

/** Saves an event on a fresh install and opens its Detail. */
export async function openSeededDetail(overrides?: Partial<EventDraft>): Promise<void> {
  const context = await createTestContext();
  await seedEvent(context, overrides);
  await openFirstDetail(context);
}
