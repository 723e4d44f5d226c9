import type { AdGate } from '../interfaces/AdGate';

/** No ad network is integrated, so an ad is always unavailable and the action continues. */
export const unavailableAdGate: AdGate = {
  showIfDue: () => Promise.resolve(),
};
