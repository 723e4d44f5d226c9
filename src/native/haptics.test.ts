import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('triggers a medium impact without overriding the system settings', () => {
  haptics.triggerImpact();

  expect(trigger).toHaveBeenCalledWith('impactMedium');
});
