import type { Page } from '@playwright/test';

import { expect } from '../support';

/** A phone stores the draft when the app enters the background, but a reload gives no such time. */
export async function waitForStoredDraft(page: Page, expectedText: string): Promise<void> {
  const readDraftRows = () =>
    page.evaluate(() => window.previewDependencies.sqlDriver.execute('SELECT * FROM editorDraft'));
  await expect
    .poll(readDraftRows)
    .toMatchObject([{ content: expect.stringContaining(expectedText) }]);
}
