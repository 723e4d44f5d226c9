import { expect, test as baseTest } from '@playwright/test';

/** Fails a test whose page throws an error or logs one. */
export const test = baseTest.extend<{ pageErrors: string[] }>({
  pageErrors: [
    async ({ context }, runTest) => {
      const pageErrors: string[] = [];
      context.on('weberror', webError => {
        pageErrors.push(webError.error().stack ?? webError.error().message);
      });
      context.on('console', message => {
        if (message.type() === 'error') {
          pageErrors.push(message.text());
        }
      });

      await runTest(pageErrors);

      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});
