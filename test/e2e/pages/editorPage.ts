import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';

import { toInstant, type LocalDate, type LocalTime } from '../../../src/domain/dates';
import { expect, getButton, selectOption, tapButton } from '../support';
import { getSamplePhotoPath, pickFromLibrary } from './photoPage';

export interface BudgetItemInput {
  category?: string;
  label?: string;
  budget?: string;
  actual?: string;
  currency?: string;
}

export interface RepeatInput {
  frequency: 'Weekly' | 'Monthly' | 'Yearly';
  until?: LocalDate;
}

export interface EventInput {
  title: string;
  list?: 'Went' | 'Want';
  date?: LocalDate;
  startTime?: LocalTime;
  endDate?: LocalDate;
  repeat?: RepeatInput;
  genre?: string;
  tags?: string[];
  /** Names of sample photos, which are picked from the library. */
  photos?: string[];
  notes?: string;
  budgetItems?: BudgetItemInput[];
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Selects `date` in the month that the visible calendar shows. */
export function tapDay(page: Page, date: LocalDate): Promise<void> {
  return tapButton(page, new RegExp(`^${format(toInstant(date), 'EEEE d MMMM yyyy')}`));
}

/** Opens the calendar of the row `rowTitle` and selects `date`, which is from 2020 to 2031. */
export async function pickDate(page: Page, rowTitle: string, date: LocalDate): Promise<void> {
  const instant = toInstant(date);
  await tapButton(page, new RegExp(`^${rowTitle}, `));
  await tapButton(page, /choose a month$/);
  await tapButton(page, /choose a year$/);
  await tapButton(page, format(instant, 'yyyy'));
  await tapButton(page, format(instant, 'MMMM'));
  await tapDay(page, date);
}

/** Opens the time picker of the row `rowTitle` and selects `time`. */
export async function pickTime(page: Page, rowTitle: string, time: LocalTime): Promise<void> {
  await tapButton(page, new RegExp(`^${rowTitle}, `));
  await page.getByRole('combobox', { name: 'Hour' }).selectOption({ label: time.slice(0, 2) });
  await page.getByRole('combobox', { name: 'Minute' }).selectOption({ label: time.slice(3) });
  await tapButton(page, 'Done');
}

export async function setRepeat(page: Page, { frequency, until }: RepeatInput): Promise<void> {
  await tapButton(page, /^Repeat, /);
  await selectOption(page, frequency);
  if (until) {
    await pickDate(page, 'Until', until);
  }
  await tapButton(page, 'Done');
}

export async function addBudgetItem(page: Page, item: BudgetItemInput): Promise<void> {
  const { category = 'Ticket', label = '', budget = '', actual = '', currency } = item;
  await tapButton(page, 'Add budget item');
  await selectOption(page, category);
  if (currency) {
    await tapButton(page, /^Currency, /);
    await page.getByRole('searchbox', { name: 'Search currencies' }).fill(currency);
    await selectOption(page, new RegExp(`^${currency}`));
  }
  await fillField(page, 'Label', label);
  await fillField(page, 'Budget', budget);
  await fillField(page, 'Actual', actual);
  await tapButton(page, 'Done');
}

/** Replaces one amount of the budget item that is listed as `itemName` in the open Editor. */
export async function editAmount(
  page: Page,
  itemName: string,
  fieldName: 'Budget' | 'Actual',
  amount: string,
): Promise<void> {
  await tapButton(page, new RegExp(`^${itemName}, budget `));
  await fillField(page, fieldName, amount);
  await tapButton(page, 'Done');
}

/** Enters `event` in the open Editor, without saving. */
export async function fillEvent(page: Page, event: EventInput): Promise<void> {
  await fillField(page, 'Title', event.title);
  if (event.list) {
    await selectOption(page, event.list);
  }
  if (event.date) {
    await pickDate(page, 'Date', event.date);
  }
  if (event.startTime) {
    await pickTime(page, 'Start time', event.startTime);
  }
  if (event.endDate) {
    await pickDate(page, 'End date', event.endDate);
  }
  if (event.repeat) {
    await setRepeat(page, event.repeat);
  }
  if (event.genre) {
    await tapButton(page, 'Choose a genre');
    await selectOption(page, event.genre);
  }
  if (event.tags) {
    await fillField(page, 'Tags', `${event.tags.join(',')},`);
  }
  if (event.photos) {
    const photoCount = event.photos.length;
    await pickFromLibrary(page, event.photos.map(getSamplePhotoPath));
    await getButton(page, `Photo ${photoCount} of ${photoCount}`).waitFor();
  }
  if (event.notes) {
    await fillField(page, 'Notes', event.notes);
  }
  for (const item of event.budgetItems ?? []) {
    await addBudgetItem(page, item);
  }
}

/** Presses Save and waits until the Editor has closed. An edit of a series needs a `scope`. */
export async function saveEvent(page: Page, scope?: 'This one' | 'All future'): Promise<void> {
  await tapButton(page, 'Save');
  if (scope) {
    await tapButton(page, scope);
  }
  await expect(page.getByLabel('Title', { exact: true })).toHaveCount(0);
}

/** Creates `event` from a screen that has the "Add event" button. */
export async function createEvent(page: Page, event: EventInput): Promise<void> {
  await tapButton(page, 'Add event');
  await fillEvent(page, event);
  await saveEvent(page);
}
