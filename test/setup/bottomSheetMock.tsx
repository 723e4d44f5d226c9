/**
 * Replaces @gorhom/bottom-sheet, which moves only after native layout events. The library's own
 * mock never calls `onChange` or `onClose`; this one does, without an animation.
 */
import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { Ref } from 'react';
import { View } from 'react-native';

interface MockSheetProps extends Pick<BottomSheetProps, 'children' | 'onClose'> {
  ref: Ref<unknown>;
  onChange?: (index: number) => void;
}

function BottomSheet({ ref, children, onChange, onClose }: MockSheetProps) {
  const handleMount = useEffectEvent(() => onChange?.(0));

  function closeSheet() {
    onChange?.(-1);
    onClose?.();
  }

  useEffect(() => {
    handleMount();
  }, []);
  useImperativeHandle(ref, () => ({
    close: closeSheet,
    forceClose: closeSheet,
    snapToIndex: onChange,
  }));

  return <View>{children}</View>;
}

module.exports = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  default: BottomSheet,
};
