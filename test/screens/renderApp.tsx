import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import type { AppDependencies } from '../../src/interfaces/AppDependencies';
import { advanceFrame } from './controls';

/** Launches the whole app, usually on a seeded `TestContext`, and waits for Home. */
export async function renderApp(dependencies: AppDependencies): Promise<void> {
  // A new object has a new service context, as a new process does.
  render(<App dependencies={{ ...dependencies }} />);
  await screen.findByRole('heading', { name: 'Wend' });
  await advanceFrame();
}
