import type { Locator, Page } from '@playwright/test';

/** The rows of the open Day Schedule. */
export function getDayEvents(page: Page): Locator {
  return page.getByTestId('day-event');
}

/** The banner with which the preview shows a delivered reminder. */
export function getNotification(page: Page): Locator {
  return page.getByTestId('notification');
}
