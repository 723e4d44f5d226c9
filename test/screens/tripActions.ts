import { fireEvent, screen } from '@testing-library/react-native';

import type { AppDependencies } from '../../src/interfaces/AppDependencies';
import { advanceFrame, pressControl } from './controls';
import { findCard } from './homeActions';
import { renderApp } from './renderApp';

/** Launches the app and opens the Detail of a Want event, by default that of `seedTrip`. */
export async function openTripDetail(
  dependencies: AppDependencies,
  title = 'Spring in Kyoto',
): Promise<void> {
  await renderApp(dependencies);
  await pressControl('tab', 'Want');
  fireEvent.press(await findCard(title));
  await screen.findByLabelText('More actions');
  await advanceFrame();
}
