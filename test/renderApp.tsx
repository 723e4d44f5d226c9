import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../App';
import type { AppDependencies } from '../src/interfaces/AppDependencies';

/** Renders the whole app, usually on a seeded `TestContext`, and waits for Home. */
export async function renderApp(dependencies: AppDependencies): Promise<void> {
  render(<App dependencies={dependencies} />);
  await screen.findByRole('heading', { name: 'Wend' });
}

/** Notifies the app's listeners that it has returned from the background. */
export async function enterForeground(): Promise<void> {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach(listener => listener('active')));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());
