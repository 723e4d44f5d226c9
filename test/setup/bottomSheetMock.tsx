/**
 * Replaces @gorhom/bottom-sheet, which opens and closes only after native layout events. The
 * library's own mock renders dismissed sheets and never calls `onDismiss`, so a test could not tell
 * an open sheet from a closed one.
 */
import type { BottomSheetModalProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

type SheetContentProps = Pick<
  BottomSheetProps,
  'backdropComponent' | 'children' | 'footerComponent' | 'handleComponent' | 'onChange'
>;

function SheetContent({
  backdropComponent: Backdrop,
  children,
  footerComponent: Footer,
  handleComponent: Handle,
  onChange,
}: SheetContentProps) {
  const zero = useSharedValue(0);
  const reportIndex = useEffectEvent((index: number) => onChange?.(index, 0, 0));

  useEffect(() => {
    reportIndex(0);
    return () => reportIndex(-1);
  }, []);

  return (
    <View>
      {Backdrop && <Backdrop animatedIndex={zero} animatedPosition={zero} />}
      {Handle && <Handle animatedIndex={zero} animatedPosition={zero} />}
      <View>{children}</View>
      {Footer && <Footer animatedFooterPosition={zero} />}
    </View>
  );
}

interface ModalProps extends Omit<BottomSheetModalProps, 'children'> {
  ref: Ref<unknown>;
  children: ReactNode;
}

function BottomSheetModal({ ref, onDismiss, ...contentProps }: ModalProps) {
  const [isVisible, setIsVisible] = useState(false);
  const isPresentedRef = useRef(false);

  function present() {
    isPresentedRef.current = true;
    setIsVisible(true);
  }

  function dismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      setIsVisible(false);
      onDismiss?.();
    }
  }

  useImperativeHandle(ref, () => ({ present, dismiss, close: dismiss, forceClose: dismiss }));

  return (
    isVisible && (
      <Portal>
        <SheetContent {...contentProps} />
      </Portal>
    )
  );
}

module.exports = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  BottomSheetFooter: View,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  BottomSheetView: View,
};
