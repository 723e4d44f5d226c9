import type { Locator, Page } from '@playwright/test';

import { tapControl } from './gestures';

/** A string `name` matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** A figure or a table row, which a screen reader reads as one element. */
export function getGroup(page: Page, name: string | RegExp): Locator {
  return page.getByRole('group', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return tapControl(getButton(page, name));
}

export function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return tapControl(page.getByRole('radio', { name, exact: true }));
}

export function selectTab(page: Page, name: string): Promise<void> {
  return tapControl(page.getByRole('tab', { name }));
}

export function toggleSwitch(page: Page, name: string): Promise<void> {
  return tapControl(page.getByRole('switch', { name }));
}
