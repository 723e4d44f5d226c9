import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';

import { toInstant, type LocalDate, type LocalTime } from '../../../src/domain/dates';
import { expect } from '../support';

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
  tags?: string[];
  notes?: string;
  budgetItems?: BudgetItemInput[];
}

function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).tap();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Opens the calendar of the row `rowTitle` and selects `date`, which is from 2020 to 2031. */
export async function pickDate(page: Page, rowTitle: string, date: LocalDate): Promise<void> {
  const instant = toInstant(date);
  await tapButton(page, new RegExp(`^${rowTitle}, `));
  await tapButton(page, /choose a month$/);
  await tapButton(page, /choose a year$/);
  await tapButton(page, format(instant, 'yyyy'));
  await tapButton(page, format(instant, 'MMMM'));
  await tapButton(page, new RegExp(`^${format(instant, 'EEEE d MMMM yyyy')}`));
}

export async function pickStartTime(page: Page, time: LocalTime): Promise<void> {
  await tapButton(page, /^Start time, /);
  await page.getByTestId('time-picker').fill(time);
  await tapButton(page, 'Done');
}

export async function setRepeat(page: Page, { frequency, until }: RepeatInput): Promise<void> {
  await tapButton(page, /^Repeat, /);
  await page.getByRole('radio', { name: frequency }).tap();
  if (until) {
    await pickDate(page, 'Until', until);
  }
  await tapButton(page, 'Done');
}

export async function addBudgetItem(page: Page, item: BudgetItemInput): Promise<void> {
  const { category = 'Ticket', label = '', budget = '', actual = '', currency } = item;
  await tapButton(page, 'Add budget item');
  await page.getByRole('radio', { name: category }).tap();
  if (currency) {
    await tapButton(page, /^Currency, /);
    await page.getByRole('searchbox', { name: 'Search currencies' }).fill(currency);
    await page.getByRole('radio', { name: new RegExp(`^${currency}`) }).tap();
  }
  await fillField(page, 'Label', label);
  await fillField(page, 'Budget', budget);
  await fillField(page, 'Actual', actual);
  await tapButton(page, 'Done');
}

/** Enters `event` in the open Editor, without saving. */
export async function fillEvent(page: Page, event: EventInput): Promise<void> {
  await fillField(page, 'Title', event.title);
  if (event.list) {
    await page.getByRole('radio', { name: event.list }).tap();
  }
  if (event.date) {
    await pickDate(page, 'Date', event.date);
  }
  if (event.startTime) {
    await pickStartTime(page, event.startTime);
  }
  if (event.endDate) {
    await pickDate(page, 'End date', event.endDate);
  }
  if (event.repeat) {
    await setRepeat(page, event.repeat);
  }
  if (event.tags) {
    await fillField(page, 'Tags', `${event.tags.join(',')},`);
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
