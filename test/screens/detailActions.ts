import { fireEvent, screen } from '@testing-library/react-native';

import type { AppDependencies } from '../../src/interfaces/AppDependencies';
import { renderApp } from './renderApp';

/** Launches the app and opens the Detail of the first card in Went. */
export async function openFirstDetail(dependencies: AppDependencies): Promise<void> {
  await renderApp(dependencies);
  const [card] = await screen.findAllByTestId('event-card');
  fireEvent.press(card);
  await screen.findByLabelText('More actions');
}
