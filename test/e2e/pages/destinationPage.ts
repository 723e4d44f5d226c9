import { expect, type Locator, type Page } from '@playwright/test';

import { fillField } from './editorPage';

export function getAd(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Advertisement' });
}

export function getCandidates(page: Page): Locator {
  return page.getByRole('radiogroup', { name: /^\d+ match/ }).getByRole('radio');
}

/** Starts a search in the open Destination Editor. */
export async function searchAddress(page: Page, query: string): Promise<void> {
  await fillField(page, 'Place or address', query);
  await page.getByRole('button', { name: 'Search Address' }).tap();
}

/** Adds the first candidate of `query` to the event in the open Editor. */
export async function addDestination(page: Page, query: string): Promise<void> {
  const saveButton = page.getByRole('button', { name: 'Save destination' });
  await page.getByRole('button', { name: 'Add destination' }).tap();
  await searchAddress(page, query);
  await getCandidates(page).first().tap();
  await saveButton.tap();
  await expect(saveButton).toBeHidden();
}
