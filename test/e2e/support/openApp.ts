import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../../dev/preview/previewOptions';

/** The UTC offset of `timezoneId` in `playwright.config.ts`. */
const UTC_OFFSET = '+09:00';
/** A launch with `data: 'large'` first inserts 10,000 events. */
const LAUNCH_TIMEOUT_MS = 110_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export interface OpenAppOptions extends Partial<PreviewOptions> {
  /** The local date and time at launch, such as `2027-01-09T09:00`. The clock runs on from it. */
  currentTime?: string;
}

function parseLocalTime(localTime: string): Date {
  return new Date(localTime + UTC_OFFSET);
}

async function waitForLaunch(page: Page): Promise<void> {
  await page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Launches a fresh install unless `data` says otherwise, and waits for the first screen. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const { currentTime = '2027-01-09T09:00', ...previewOptions } = options;
  const parameters = new URLSearchParams({ data: 'empty', currency: 'JPY', ...previewOptions });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.clock.install({ time: parseLocalTime(currentTime) });
  await page.goto(`/?${parameters.toString()}`);
  await waitForLaunch(page);
}

/** Sets the clock to a local date and time, such as `2027-01-09T09:00`, and fires no timer. */
export function setCurrentTime(page: Page, currentTime: string): Promise<void> {
  return page.clock.setSystemTime(parseLocalTime(currentTime));
}

/** Relaunches the app with its stored data. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForLaunch(page);
}
