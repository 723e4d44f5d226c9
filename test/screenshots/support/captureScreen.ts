import type { Page } from '@playwright/test';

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
