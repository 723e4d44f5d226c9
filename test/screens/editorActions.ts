import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AppDependencies } from '../../src/interfaces/AppDependencies';
import { advanceFrame, pressButton, pressControl } from './controls';
import { renderApp } from './renderApp';

/** Also lets the queries that the form starts on mount deliver their results. */
async function waitForForm(): Promise<void> {
  await screen.findByLabelText('Title');
  await advanceFrame();
}

/** Launches the app and opens the Editor for a new event. */
export async function openNewEvent(dependencies: AppDependencies): Promise<void> {
  await renderApp(dependencies);
  await pressButton('Add event');
  await waitForForm();
}

/** Launches the app and double-taps the card at `cardIndex` of `list`. */
export async function openSavedEvent(
  dependencies: AppDependencies,
  { list = 'Went', cardIndex = 0 } = {},
): Promise<void> {
  await renderApp(dependencies);
  await pressControl('tab', list);
  const card = (await screen.findAllByLabelText(/^Summer Fest, /))[cardIndex];
  fireEvent.press(card);
  fireEvent.press(card);
  await waitForForm();
}

export async function waitForEditorToClose(): Promise<void> {
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Title', { includeHiddenElements: true }).length).toBe(0),
  );
}

/** Presses Save and waits until the Editor has closed. An edit of a series needs a `scope`. */
export async function saveForm(scope?: 'This one' | 'All future'): Promise<void> {
  await pressButton('Save');
  if (scope) {
    await pressButton(scope);
  }
  await waitForEditorToClose();
}
