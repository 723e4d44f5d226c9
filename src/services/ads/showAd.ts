import { withTimeout } from 'es-toolkit';

import type { ServiceContext } from '../ServiceContext';

const AD_TIMEOUT_MS = 15_000;

/** Resolves when the ad ends, fails or exceeds `AD_TIMEOUT_MS`: an ad never blocks an action. */
export async function showAd({
  adGate,
  reportError,
}: Pick<ServiceContext, 'adGate' | 'reportError'>): Promise<void> {
  await withTimeout(() => adGate.showIfDue(), AD_TIMEOUT_MS).catch(reportError);
}
