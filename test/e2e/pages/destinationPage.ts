import type { Locator, Page } from '@playwright/test';

import { expect, getButton, tapButton } from '../support';
import { fillField } from './editorPage';

export function getAd(page: Page): Locator {
  return page.getByRole('dialog', { name: /^(Advertisement|広告)$/ });
}

/** Returns a function that reads how many ads have appeared. Polling could miss a short ad. */
export async function startAdCounter(page: Page): Promise<() => Promise<number>> {
  const seenAds = await page.evaluateHandle(() => {
    const ads = new Set<Element>();
    new MutationObserver(() =>
      document.querySelectorAll('[aria-label="Advertisement"]').forEach(ad => ads.add(ad)),
    ).observe(document.body, { childList: true, subtree: true });
    return ads;
  });
  return () => seenAds.evaluate(ads => ads.size);
}

export function getCandidates(page: Page): Locator {
  return page.getByRole('radiogroup', { name: /^\d+ match/ }).getByRole('radio');
}

/** Starts a search in the open Destination Editor. */
export async function searchAddress(page: Page, query: string): Promise<void> {
  await fillField(page, 'Place or address', query);
  await tapButton(page, 'Search Address');
}

/** Adds the first candidate of `query` to the event in the open Editor. */
export async function addDestination(page: Page, query: string): Promise<void> {
  const saveButton = getButton(page, 'Save destination');
  await tapButton(page, 'Add destination');
  await searchAddress(page, query);
  await getCandidates(page).first().tap();
  await saveButton.tap();
  await expect(saveButton).toBeHidden();
}
