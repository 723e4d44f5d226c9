import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import { expect } from '../support';

export function getCards(page: Page): Locator {
  return page.getByTestId('event-card');
}

export function getCard(page: Page, title: string): Locator {
  const name = new RegExp(`^${escapeRegExp(title)}, `);
  return getCards(page).and(page.getByRole('button', { name }));
}

/** Resolves with the titles of the rendered cards. No title may contain a comma. */
export function readCardTitles(page: Page): Promise<string[]> {
  return getCards(page).evaluateAll(cards =>
    cards.map(card => card.ariaLabel?.split(', ')[0] ?? ''),
  );
}

export async function expectCardTitles(page: Page, expectedTitles: string[]): Promise<void> {
  await expect.poll(() => readCardTitles(page)).toEqual(expectedTitles);
}

export function searchEvents(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox', { name: 'Search events' }).fill(query);
}

/** A negative `distance` scrolls up. */
export function scrollList(page: Page, distance: number): Promise<void> {
  return page.getByTestId('event-list').evaluate((list, top) => list.scrollBy({ top }), distance);
}
