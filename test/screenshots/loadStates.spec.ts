import type { Page } from '@playwright/test';

import {
  captureWhenVisible,
  executeSql,
  getButton,
  getHeading,
  getRow,
  injectFault,
  openApp,
  openInsights,
  restartApp,
  selectList,
  tapElement,
  tapButton,
  test,
  translate,
} from './support';

const EVENT_TITLE = 'Aurora Lane: Winter Tour';

const OPEN_FUNCTIONS_BY_SCREEN = {
  detail: (page: Page) => tapElement(getRow(page, EVENT_TITLE)),
  insights: openInsights,
  // Home has already loaded today's events, so this opens another day through a month header.
  schedule: (page: Page) => tapButton(page, /^(November 2026|2026年11月), /),
};

function getLoadingIndicator(page: Page) {
  return page.getByRole('progressbar', { name: translate('common:loading') });
}

function getRetryButton(page: Page) {
  return getButton(page, translate('common:tryAgain'));
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await getRow(page, EVENT_TITLE).waitFor();
});

for (const [screenName, openScreen] of Object.entries(OPEN_FUNCTIONS_BY_SCREEN)) {
  test(`${screenName} while loading`, async ({ page }) => {
    await injectFault(page, 'sqlDriver', 'stall');
    await openScreen(page);
    await captureWhenVisible(getLoadingIndicator(page), `${screenName}-loading`);
  });

  test(`${screenName} after a load error`, async ({ page }) => {
    await injectFault(page, 'sqlDriver', 'fail');
    await openScreen(page);
    await captureWhenVisible(getRetryButton(page), `${screenName}-load-error`);
  });
}

test('the launch while the first page loads', async ({ page }) => {
  // `injectFault` would be too late for the first query.
  await page.addInitScript(() => {
    Object.defineProperty(window, 'previewDependencies', {
      set({ sqlDriver }) {
        sqlDriver.execute = () => new Promise(() => undefined);
      },
    });
  });
  await page.reload();
  await captureWhenVisible(getLoadingIndicator(page), 'startup-loading');
});

test('home after a load error', async ({ page }) => {
  await injectFault(page, 'sqlDriver', 'fail');
  await selectList(page, 'want');
  await captureWhenVisible(getRetryButton(page), 'home-load-error');
});

test('a deleted event', async ({ page }) => {
  await executeSql(page, `DELETE FROM event WHERE title = '${EVENT_TITLE}'`);
  await tapElement(getRow(page, EVENT_TITLE));
  await captureWhenVisible(
    getHeading(page, translate('common:missingEvent.title')),
    'detail-deleted',
  );
});

test('a database that cannot be opened', async ({ page }) => {
  await executeSql(page, 'DROP TABLE settings');
  await restartApp(page);
  await captureWhenVisible(
    getHeading(page, translate('startup:openFailure.title')),
    'startup-error',
  );
});

test('a database of a newer release', async ({ page }) => {
  await executeSql(page, 'PRAGMA user_version = 999');
  await restartApp(page);
  await captureWhenVisible(
    getHeading(page, translate('startup:newerSchema.title')),
    'startup-newer-schema',
  );
});

test('the error boundary', async ({ page, pageErrors }) => {
  await page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: undefined });
  });
  // The next day renders Home again, which formats a date.
  await page.clock.fastForward('24:00:00');
  await captureWhenVisible(
    getHeading(page, translate('common:error.unexpectedTitle')),
    'error-boundary',
  );

  // React logs the error that the boundary caught.
  pageErrors.length = 0;
});
