import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../interfaces/Haptics';

export const haptics: Haptics = {
  triggerImpact() {
    trigger('impactMedium');
  },
};
