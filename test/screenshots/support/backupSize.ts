import type { Page } from '@playwright/test';

/** Makes every table measure more than a backup can hold. */
export function exceedBackupLimit(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { sqlDriver } = window.previewDependencies;
    const execute = sqlDriver.execute.bind(sqlDriver);
    sqlDriver.execute = async (sql, parameters) =>
      (await execute(sql, parameters)).map(row =>
        'sizeBytes' in row && 'rowCount' in row ? { ...row, sizeBytes: 2 ** 30 } : row,
      );
  });
}
