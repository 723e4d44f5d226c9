import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import { translate } from './translate';

/** The first row or card whose accessible name is `title` followed by its details. */
export function getRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${escapeRegExp(title)}(,|$)`) }).first();
}

export function tapRow(page: Page, title: string): Promise<void> {
  return getRow(page, title).tap();
}

export function getSheet(page: Page, title?: string): Locator {
  return page.getByRole('dialog', { name: title });
}

export async function closeSheet(page: Page): Promise<void> {
  const sheet = getSheet(page);
  await sheet.getByRole('button', { name: translate('common:close') }).tap();
  await sheet.waitFor({ state: 'hidden' });
}

/** Selects a day of the month that the open calendar shows. */
export function selectDay(page: Page, dayNumber: number): Promise<void> {
  return page
    .getByRole('button')
    .filter({ hasText: new RegExp(`^${dayNumber}$`) })
    .tap();
}

export function scrollToSection(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());
}

export function waitForSnackbarTimeout(page: Page): Promise<void> {
  return page.getByRole('status').waitFor({ state: 'hidden' });
}
