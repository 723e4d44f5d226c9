import type { Page } from '@playwright/test';

import { getCards, scrollList, searchEvents } from './pages/homePage';
import { expect, getButton, getCenter, openApp, startLongPress, tapButton, test } from './support';

async function collapseHeader(page: Page) {
  await scrollList(page, 600);
  await getButton(page, 'Search').waitFor();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await getCards(page).nth(15).waitFor();
});

test('collapses to the tabs and a search button on scrolling down', async ({ page }) => {
  await scrollList(page, 600);

  await expect(getButton(page, 'Search')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('tablist')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Settings')).not.toBeInViewport();
});

test('expands on scrolling up', async ({ page }) => {
  await collapseHeader(page);

  await scrollList(page, -40);

  await expect(getButton(page, 'Settings')).toBeInViewport({ ratio: 1 });
});

test('the search button focuses the search field', async ({ page }) => {
  await collapseHeader(page);

  await tapButton(page, 'Search');

  await expect(page.getByRole('searchbox')).toBeFocused();
});

const CONDITIONS = {
  'a search': (page: Page) => searchEvents(page, 'a'),
  'a genre filter': (page: Page) => page.getByRole('checkbox', { name: 'Concert' }).tap(),
};

for (const [name, applyCondition] of Object.entries(CONDITIONS)) {
  test(`stays expanded during ${name}`, async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 500 });
    await applyCondition(page);
    await page.getByText(/^\d+ results/).waitFor();

    await scrollList(page, 600);
    await page.clock.runFor(1000);

    await expect(getButton(page, 'Settings')).toBeInViewport({ ratio: 1 });
  });
}

test('collapses for a drag without moving the dragged card', async ({ page }) => {
  const card = getCards(page).nth(7);
  await card.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await getButton(page, 'Search').waitFor();
  await scrollList(page, -40);
  await getButton(page, 'Settings').waitFor();
  const { y: expectedY } = await getCenter(card);

  await startLongPress(card);
  await getButton(page, 'Search').waitFor();

  expect((await getCenter(card)).y).toBeCloseTo(expectedY, 0);
});
