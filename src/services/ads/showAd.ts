import type { ServiceContext } from '../ServiceContext';

const AD_TIMEOUT_MS = 15_000;

/** Resolves when the ad ends, fails or exceeds `AD_TIMEOUT_MS`: an ad never blocks an action. */
export async function showAd({ adGate }: Pick<ServiceContext, 'adGate'>): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>(resolve => {
    timer = setTimeout(resolve, AD_TIMEOUT_MS);
  });
  try {
    await Promise.race([adGate.showIfDue(), timeout]);
  } catch {
    // A failed ad is equivalent to an unavailable one.
  } finally {
    clearTimeout(timer);
  }
}
