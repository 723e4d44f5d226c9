import type { Locator, Page } from '@playwright/test';

import { createEvent } from './pages/editorPage';
import { expectCardTitles, getCard, getCards, readCardTitles } from './pages/homePage';
import {
  dragByTouch,
  expect,
  getButton,
  getCenter,
  getHeading,
  longPressElement,
  openApp,
  restartApp,
  startLongPress,
  tapButton,
  test,
} from './support';

async function openThreeEvents(page: Page) {
  await openApp(page);
  for (const title of ['Third', 'Second', 'First']) {
    await createEvent(page, { title });
  }
  await expectCardTitles(page, ['First', 'Second', 'Third']);
}

/** Resolves with the first 16 titles of the sample Went list. */
async function openSampleList(page: Page) {
  await openApp(page, { data: 'sample' });
  await getCards(page).nth(15).waitFor();
  return (await readCardTitles(page)).slice(0, 16);
}

async function expectMove(page: Page, titles: string[], sourceIndex: number, targetIndex: number) {
  const expectedTitles = [...titles];
  expectedTitles.splice(targetIndex, 0, ...expectedTitles.splice(sourceIndex, 1));
  await expect
    .poll(async () => (await readCardTitles(page)).slice(0, titles.length))
    .toEqual(expectedTitles);
  return expectedTitles;
}

async function waitForCustomOrder(page: Page) {
  await getButton(page, 'Order: Custom').waitFor();
}

async function closeCardMenu(page: Page) {
  await getButton(page, 'Move to top').waitFor();
  await tapButton(page, 'Close');
  await expect(getButton(page, 'Move to top')).toBeHidden();
}

function scrollToCenter(card: Locator) {
  return card.evaluate(element => element.scrollIntoView({ block: 'center' }));
}

function getHeight(card: Locator) {
  return card.evaluate(element => element.clientHeight);
}

test('acceptance 4: a dragged order persists after a restart', async ({ page }) => {
  await openThreeEvents(page);

  await dragByTouch(getCard(page, 'Third'), getCard(page, 'First'));
  await waitForCustomOrder(page);
  await restartApp(page);

  await expectCardTitles(page, ['Third', 'First', 'Second']);
});

test('drags in a scrolled list whose cards differ in height', async ({ page }) => {
  const titles = await openSampleList(page);
  const cards = getCards(page);
  await scrollToCenter(cards.nth(7));
  const heights = await Promise.all([6, 7, 8].map(index => getHeight(cards.nth(index))));
  expect(new Set(heights).size).toBeGreaterThan(1);

  await dragByTouch(cards.nth(6), cards.nth(8));

  await expectMove(page, titles, 6, 8);
});

test('drags again after the first drop has removed the month headers', async ({ page }) => {
  const initialTitles = await openSampleList(page);
  const cards = getCards(page);
  await scrollToCenter(cards.nth(1));
  await dragByTouch(cards.nth(1), cards.nth(2));
  const titles = await expectMove(page, initialTitles, 1, 2);
  await scrollToCenter(cards.nth(12));

  await dragByTouch(cards.nth(13), cards.nth(11));

  await expectMove(page, titles, 13, 11);
});

test('drags a card that was released in place before the list scrolled', async ({ page }) => {
  const titles = await openSampleList(page);
  const cards = getCards(page);
  await scrollToCenter(cards.nth(5));
  await longPressElement(cards.nth(6));
  await closeCardMenu(page);
  await scrollToCenter(cards.nth(7));

  await dragByTouch(cards.nth(6), cards.nth(7));

  await expectMove(page, titles, 6, 7);
});

test('scrolls while a card is held at the top edge', async ({ page }) => {
  const titles = await openSampleList(page);
  const cards = getCards(page);
  await scrollToCenter(cards.nth(6));

  const touch = await startLongPress(cards.nth(6));
  await touch.moveTo(page.getByRole('tablist'));
  await expect(getHeading(page, 'On this day')).toBeInViewport();
  await touch.release();

  await expectMove(page, titles, 6, 0);
});

test.describe('with a mouse', () => {
  async function startCardDrag(page: Page, title: string) {
    await getCard(page, title).hover();
    await page.mouse.down();
    await page.getByTestId('dragged-card').waitFor();
  }

  async function moveMouseTo(card: Locator) {
    const { x, y } = await getCenter(card);
    await card.page().mouse.move(x, y, { steps: 30 });
  }

  test('drags a card', async ({ page }) => {
    await openThreeEvents(page);

    await startCardDrag(page, 'First');
    await moveMouseTo(getCard(page, 'Third'));
    await page.mouse.up();

    await expectCardTitles(page, ['Second', 'Third', 'First']);
  });

  test('a long press after a swipe leaves the card in place', async ({ page }) => {
    await openThreeEvents(page);
    await page.getByText(/^Double-tap an event/).dragTo(getCard(page, 'Third'), { steps: 3 });

    await startCardDrag(page, 'First');
    await page.mouse.up();

    await expect(page.getByTestId('dragged-card')).toBeHidden();
    await expectCardTitles(page, ['First', 'Second', 'Third']);
  });
});
