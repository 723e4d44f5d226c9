import type { Page } from '@playwright/test';

/** A stalled call never settles, which keeps a loading state on the screen. */
export type Fault = 'stall' | 'fail';

const METHOD_NAMES = {
  sqlDriver: 'execute',
  imageResizer: 'resizeImage',
  notifier: 'schedule',
  routePlanner: 'plan',
} as const;

/** Applies `fault` to every later call of the adapter's main method. */
export function injectFault(
  page: Page,
  adapterName: keyof typeof METHOD_NAMES,
  fault: Fault,
): Promise<void> {
  return page.evaluate(
    ([adapter, method, behavior]) => {
      const dependencies = window.previewDependencies;
      const adapters = { ...dependencies, routePlanner: dependencies.createRoutePlanner() };
      adapters[adapter][method] = () =>
        behavior === 'stall'
          ? new Promise(() => undefined)
          : Promise.reject(new Error(`injected failure of ${adapter}.${method}`));
    },
    [adapterName, METHOD_NAMES[adapterName], fault],
  );
}

/** Changes the database without refreshing the app's screens. */
export async function executeSql(page: Page, statement: string): Promise<void> {
  await page.evaluate(sql => window.previewDependencies.sqlDriver.execute(sql), statement);
}
