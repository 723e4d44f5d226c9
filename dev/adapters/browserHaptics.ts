import type { Haptics } from '../../src/interfaces/Haptics';

const IMPACT_DURATION_MS = 10;

export const browserHaptics: Haptics = {
  triggerImpact() {
    // Safari has no `vibrate`, and Chromium logs an error for a call before the first tap.
    if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
      navigator.vibrate(IMPACT_DURATION_MS);
    }
  },
};
