import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import type { DiscardSheetProps } from '../components/DiscardSheet';

interface DiscardGuard {
  discardSheetProps: DiscardSheetProps;
  /** Disables the guard. Call it before navigating away from changes that were saved. */
  allowRemoval: () => void;
}

/** While `hasChanges`, Cancel, Android back and the iOS swipe require a confirmation. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRemovalAllowedRef = useRef(false);

  // An action that has been prevented once is not prevented when it is dispatched again.
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isRemovalAllowedRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function handleDiscard() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    discardSheetProps: {
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onDiscard: handleDiscard,
    },
    allowRemoval: () => {
      isRemovalAllowedRef.current = true;
    },
  };
}
