import type { Locator, Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './settings';

const STABLE_FRAME_COUNT = 10;

/** Runs in the page. Reanimated animates by changing inline styles, so it watches mutations too. */
async function waitUntilStable(stableFrameCount: number): Promise<void> {
  let remainingFrameCount = stableFrameCount;
  const observer = new MutationObserver(() => {
    remainingFrameCount = stableFrameCount;
  });
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });

  while (remainingFrameCount > 0) {
    await new Promise(requestAnimationFrame);
    const isAnimating = document
      .getAnimations()
      .some(
        ({ playState, effect }) =>
          playState === 'running' && effect?.getTiming().iterations !== Infinity,
      );
    const isLoading =
      document.fonts.status === 'loading' || [...document.images].some(image => !image.complete);
    remainingFrameCount = isAnimating || isLoading ? stableFrameCount : remainingFrameCount - 1;
  }
  observer.disconnect();
}

/** Writes `<name>.light.png` and `<name>.dark.png` when fonts, images and animations are done. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // Light is last, so the test continues in the default scheme.
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(waitUntilStable, STABLE_FRAME_COUNT);
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.${colorScheme}.png` });
  }
}

export async function captureWhenVisible(locator: Locator, name: string): Promise<void> {
  await locator.last().waitFor();
  await captureScreen(locator.page(), name);
}

/** Runs in the page. Returns false when the view at the screen's center cannot scroll further. */
function scrollToNextPage(): boolean {
  const scrollView = document
    .elementsFromPoint(innerWidth / 2, innerHeight / 2)
    .find(element => getComputedStyle(element).overflowY === 'auto');
  const initialOffset = scrollView?.scrollTop;
  scrollView?.scrollBy(0, scrollView.clientHeight * 0.85);
  return scrollView?.scrollTop !== initialOffset;
}

/** Captures a scrolling screen from its current offset to its end, as `<name>-1` and so on. */
export async function captureAllPages(page: Page, name: string): Promise<void> {
  let pageNumber = 1;
  do {
    await captureScreen(page, `${name}-${pageNumber}`);
    pageNumber += 1;
  } while (await page.evaluate(scrollToNextPage));
}
