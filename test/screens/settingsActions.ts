import type { AppDependencies } from '../../src/interfaces/AppDependencies';
import { pressButton } from './controls';
import { renderApp } from './renderApp';

/** Launches the app and opens Settings. */
export async function openSettings(dependencies: AppDependencies): Promise<void> {
  await renderApp(dependencies);
  await pressButton('Settings');
}

/** Launches the app, opens Settings and presses the row whose label matches `rowLabel`. */
export async function openSettingsRow(
  dependencies: AppDependencies,
  rowLabel: RegExp,
): Promise<void> {
  await openSettings(dependencies);
  await pressButton(rowLabel);
}
