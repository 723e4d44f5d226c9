import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import {
  TextInput,
  View,
  type HostInstance,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';

import { spacing } from '../../theme';
import { useKeyboardHeight } from '../Screen';

/** Scrolls the focused input into view when the keyboard shrinks the sheet, which iOS does not. */
export function SheetScrollView(contentProps: ViewProps) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const isKeyboardVisible = useKeyboardHeight() > 0;

  function revealFocusedInput(event: LayoutChangeEvent) {
    if (!isKeyboardVisible || contentRef.current === null) {
      return;
    }
    const viewportHeight = event.nativeEvent.layout.height;
    // React Native's declaration omits the null that it returns when no input has focus.
    const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.max(0, top + height + spacing.xxl - viewportHeight);
      scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View {...contentProps} ref={contentRef} collapsable={false} />
    </BottomSheetScrollView>
  );
}
