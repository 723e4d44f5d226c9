import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';

import { toInstant, type LocalDate } from '../src/domain/dates';
import type { AppDependencies } from '../src/interfaces/AppDependencies';
import { renderApp } from './renderApp';

type Name = string | RegExp;

export async function pressButton(name: Name): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function selectOption(name: Name): Promise<void> {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

/** Replaces the text of the input that has `label`. */
export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Opens the calendar of the row `rowTitle` and selects `date`, which is from 2020 to 2031. */
export async function pickDate(rowTitle: string, date: LocalDate): Promise<void> {
  await openYearPage(rowTitle);
  await selectDateOnYearPage(date);
}

export async function openYearPage(rowTitle: string): Promise<void> {
  await pressButton(new RegExp(`^${rowTitle}, `));
  await pressButton(/choose a month$/);
  await pressButton(/choose a year$/);
}

export async function selectDateOnYearPage(date: LocalDate): Promise<void> {
  const instant = toInstant(date);
  const labels = [
    format(instant, 'yyyy'),
    format(instant, 'MMMM'),
    new RegExp(`^${format(instant, 'EEEE d MMMM yyyy')}`),
  ];
  for (const label of labels) {
    await act(async () => fireEvent.press(screen.getByLabelText(label)));
  }
}

/** Also lets the queries that the form starts on mount deliver their results. */
async function waitForForm(): Promise<void> {
  await screen.findByLabelText('Title');
  await act(() => new Promise(resolve => notifyManager.schedule(() => resolve(undefined))));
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
  fireEvent.press(screen.getByRole('tab', { name: new RegExp(`^${list}`) }));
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
