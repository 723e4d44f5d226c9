/**
 * Screen tests have fake timers, under which a service that yields to the event loop, such as
 * `createBackup`, never finishes. Use this to call one before the app is rendered.
 */
export async function runWithRealTimers<Result>(runService: () => Promise<Result>) {
  jest.useRealTimers();
  try {
    return await runService();
  } finally {
    jest.useFakeTimers();
  }
}
