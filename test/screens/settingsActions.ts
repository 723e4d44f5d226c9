import type { AppDependencies } from '../../src/interfaces/AppDependencies';
import { pressButton } from './controls';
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
