import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/server/chromium.mts';
import { SCREENSHOT_LOCALE, SCREENSHOT_VIEWPORT } from './test/screenshots/support/settings';

const VITE_COMMAND = 'npx vite --config dev/vite.config.mts';

const port = process.env.PORT ?? '5183';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: 2, locale: SCREENSHOT_LOCALE, viewport: SCREENSHOT_VIEWPORT },
    },
  ],
  webServer: {
    command: `${VITE_COMMAND} build && ${VITE_COMMAND} preview --port ${port} --strictPort`,
    // React reports misuse, such as a missing key, only in a development build.
    env: { NODE_ENV: 'development' },
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
