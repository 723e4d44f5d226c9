import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A finger that is on the screen. */
export interface ActiveTouch {
  moveTo: (target: Locator | Point) => Promise<void>;
  release: () => Promise<void>;
}

const LONG_PRESS_DURATION_MS = 700;
const TAP_INTERVAL_MS = 150;
const MOVE_STEP_COUNT = 12;
const STABLE_FRAME_COUNT = 3;
/** `clock.pauseAt` rejects a past time, so this exceeds the slowest round trip to the page. */
const PAUSE_OFFSET_MS = 10_000;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error('locator matches an element that is not visible');
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Playwright waits for a covering element too, but it scrolls the page on each retry. */
function waitForDoubleTapGuard(locator: Locator): Promise<void> {
  return locator.evaluate(async element => {
    function isCenterCovered(): boolean {
      const { x, y, width, height } = element.getBoundingClientRect();
      const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
      return topElement?.getAttribute('data-testid') === 'double-tap-overlay';
    }

    while (isCenterCovered()) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/**
 * Waits until `locator` is in view, not covered and at rest. Playwright's own check counts real
 * frames, so it can miss a sheet that moves on the frames of the installed clock.
 */
async function waitUntilTouchable(
  locator: Locator,
  scroll: 'auto' | 'none' = 'auto',
): Promise<void> {
  await waitForDoubleTapGuard(locator);
  await locator.hover({ trial: true, scroll });
  await locator.evaluate(async (element, requiredFrameCount) => {
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      const previousTop = element.getBoundingClientRect().top;
      await new Promise(requestAnimationFrame);
      const hasMoved = element.getBoundingClientRect().top !== previousTop;
      stableFrameCount = hasMoved ? 0 : stableFrameCount + 1;
    }
  }, STABLE_FRAME_COUNT);
}

export async function tapControl(locator: Locator): Promise<void> {
  await waitUntilTouchable(locator);
  await locator.tap();
}

async function waitForFrame(page: Page): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

async function dispatchTouch(
  session: CDPSession,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  touchPoints: Point[],
): Promise<void> {
  await session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

/**
 * Taps with the page's timers paused, so that on a slow machine the app's long-press and
 * double-tap timers cannot expire between two touch events.
 */
async function tapWithPausedClock(locator: Locator, tapCount: number): Promise<void> {
  const page = locator.page();
  await waitUntilTouchable(locator);
  const { x, y } = await getCenter(locator);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);
  await page.touchscreen.tap(x, y);
  for (let index = 1; index < tapCount; index += 1) {
    await page.clock.runFor(TAP_INTERVAL_MS);
    await page.touchscreen.tap(x, y);
  }
  await page.clock.resume();
}

/** Use this in place of `tapControl` for an element that also handles a long press. */
export function tapElement(locator: Locator): Promise<void> {
  return tapWithPausedClock(locator, 1);
}

export function doubleTapElement(locator: Locator): Promise<void> {
  return tapWithPausedClock(locator, 2);
}

/** Holds a finger on `locator` for the duration of a long press, and leaves it there. */
export async function startLongPress(locator: Locator): Promise<ActiveTouch> {
  const page = locator.page();
  // Playwright can scroll a moving element to an edge, where a drag would scroll the list.
  await waitUntilTouchable(locator, 'none');
  let position = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  await dispatchTouch(session, 'touchStart', [position]);
  // A timer in the page fires after the app's shorter long-press timer, however slow the machine is.
  await page.evaluate(
    durationMs => new Promise(resolve => setTimeout(resolve, durationMs)),
    LONG_PRESS_DURATION_MS,
  );
  await waitForFrame(page);

  async function moveTo(target: Locator | Point): Promise<void> {
    const start = position;
    const end = 'x' in target ? target : await getCenter(target);
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      position = {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
      await dispatchTouch(session, 'touchMove', [position]);
      await waitForFrame(page);
    }
  }

  return { moveTo, release: () => dispatchTouch(session, 'touchEnd', []) };
}

export async function longPressElement(locator: Locator): Promise<void> {
  const touch = await startLongPress(locator);
  await touch.release();
}

/** Long-presses the center of `source`, drags it to `target` (a locator's center) and drops it. */
export async function dragByTouch(source: Locator, target: Locator | Point): Promise<void> {
  const touch = await startLongPress(source);
  await touch.moveTo(target);
  await touch.release();
}
