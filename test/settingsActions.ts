import { screen } from '@testing-library/react-native';

import type { AppDependencies } from '../src/interfaces/AppDependencies';
import { pressButton } from './editorActions';
import { renderApp } from './renderApp';

/** Launches the app, opens Settings and presses the row whose label matches `rowLabel`. */
export async function openSettingsRow(
  dependencies: AppDependencies,
  rowLabel: RegExp,
): Promise<void> {
  await renderApp(dependencies);
  await pressButton('Settings');
  await pressButton(rowLabel);
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
