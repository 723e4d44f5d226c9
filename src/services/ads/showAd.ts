import { noop, withTimeout } from 'es-toolkit';

import type { ServiceContext } from '../ServiceContext';

const AD_TIMEOUT_MS = 15_000;

/** Resolves when the ad ends, fails or exceeds `AD_TIMEOUT_MS`: an ad never blocks an action. */
export async function showAd({ adGate }: Pick<ServiceContext, 'adGate'>): Promise<void> {
  await withTimeout(() => adGate.showIfDue(), AD_TIMEOUT_MS).catch(noop);
}
