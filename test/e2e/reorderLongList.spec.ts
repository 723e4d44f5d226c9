import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { createEvent, fillField, saveEvent } from './pages/editorPage';
import { chooseCalendarFile } from './pages/exchangePage';
import { getCard, readCardTitles } from './pages/homePage';
import {
  doubleTapElement,
  dragByTouch,
  expect,
  getButton,
  longPressElement,
  openApp,
  selectOption,
  startLongPress,
  tapButton,
  test,
} from './support';

const BOTTOM_EDGE = { x: 150, y: 835 };

/** Imports "Event 1", "Event 2" and so on into Want, and selects the custom order. */
async function openCustomList(page: Page, eventCount: number) {
  const eventLines = range(1, eventCount + 1).flatMap(number => [
    'BEGIN:VEVENT',
    `UID:${number}`,
    `SUMMARY:Event ${number}`,
    'DTSTART;VALUE=DATE:20270301',
    'END:VEVENT',
  ]);
  await openApp(page);
  await tapButton(page, 'Settings');
  await chooseCalendarFile(
    getButton(page, /^Import calendar/),
    ['BEGIN:VCALENDAR', 'VERSION:2.0', ...eventLines, 'END:VCALENDAR'].join('\r\n'),
  );
  await tapButton(page, `Add ${eventCount} events`);
  await tapButton(page, 'Order: Date');
  await selectOption(page, /^Custom order/);
  await getButton(page, 'Order: Custom').waitFor();
}

async function appendEvent(page: Page) {
  await createEvent(page, { title: 'Added' });
  await expect(getCard(page, 'Added')).toBeInViewport({ ratio: 1 });
  // Home retries scrollToIndex after an estimated scroll, until the highlight is cleared.
  await expect(page.getByTestId('card-outline')).toHaveCount(0);
}

async function expectLastTitles(page: Page, expectedTitles: string[]) {
  await expect
    .poll(async () => (await readCardTitles(page)).slice(-expectedTitles.length))
    .toEqual(expectedTitles);
}

for (const eventCount of [35, 140, 200]) {
  test(`drags an event that was added after ${eventCount} others`, async ({ page }) => {
    await openCustomList(page, eventCount);
    await appendEvent(page);

    await dragByTouch(getCard(page, 'Added'), getCard(page, `Event ${eventCount}`));

    await expectLastTitles(page, ['Added', `Event ${eventCount}`]);
  });
}

test('drags an earlier card after an event was added', async ({ page }) => {
  await openCustomList(page, 35);
  await appendEvent(page);
  await getCard(page, 'Event 24').evaluate(card => card.scrollIntoView({ block: 'center' }));

  await dragByTouch(getCard(page, 'Event 24'), getCard(page, 'Event 23'));

  await expect.poll(async () => (await readCardTitles(page)).join()).toContain('Event 24,Event 23');
});

test('keeps an edited card in view after an event was added', async ({ page }) => {
  await openCustomList(page, 35);
  await appendEvent(page);
  await doubleTapElement(getCard(page, 'Event 28'));

  await fillField(page, 'Title', 'Edited');
  await saveEvent(page);
  await page.clock.runFor(1000);

  await expect(getCard(page, 'Edited')).toBeInViewport({ ratio: 1 });
});

test('drags a card past the end of the first page', async ({ page }) => {
  await openCustomList(page, 35);

  const touch = await startLongPress(getCard(page, 'Event 2'));
  await touch.moveTo(BOTTOM_EDGE);
  await expect(getCard(page, 'Event 35')).toBeInViewport({ ratio: 1, timeout: 60_000 });
  await expect(page.getByTestId('dragged-card')).toBeInViewport();
  await touch.release();

  await expect.poll(async () => (await readCardTitles(page)).slice(-3)).toContain('Event 2');
});

test('drags a card whose index "Move to bottom" has changed', async ({ page }) => {
  await openCustomList(page, 35);
  await longPressElement(getCard(page, 'Event 1'));
  await tapButton(page, 'Move to bottom');
  await expect.poll(async () => (await readCardTitles(page))[0]).toBe('Event 2');
  await getCard(page, 'Event 12').evaluate(card => card.scrollIntoView({ block: 'center' }));

  await dragByTouch(getCard(page, 'Event 12'), getCard(page, 'Event 11'));

  await expect.poll(async () => (await readCardTitles(page)).join()).toContain('Event 12,Event 11');
});
