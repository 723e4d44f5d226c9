import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, radius, spacing, useTheme } from '../../theme';
import { GuardedPressable } from '../DoubleTapGuard';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetHandle } from './SheetHandle';
import { useSheetKeyboardHeight } from './useSheetKeyboardHeight';

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Pass `false` for content with its own vertical gesture, such as a picker wheel. */
  isContentDraggable?: boolean;
}

interface SheetPanelProps extends SheetProps {
  id: string;
  isTop: boolean;
  isHidden: boolean;
  onExited: (id: string) => void;
}

const LIST_SNAP_POINTS = ['92%'];
/** Must not be 0: when the keyboard resizes the bounds, the library ignores a move to offset 0. */
const MIN_TOP_GAP = spacing.sm;
const ANIMATION_CONFIG = { duration: motion.entranceMs, easing: Easing.out(Easing.cubic) };
/** A touch that moves less than this stays a press on the content. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-10, 10];

export function SheetPanel({
  id,
  isOpen,
  isTop,
  isHidden,
  isContentDraggable = true,
  onExited,
  ...contentProps
}: SheetPanelProps) {
  const { onClose, hasList } = contentProps;
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const keyboardHeight = useSheetKeyboardHeight(isOpen);
  const sheetRef = useRef<BottomSheet>(null);
  const [position, setPosition] = useState<'entering' | 'open' | 'closed'>('entering');
  const [maxHeight, setMaxHeight] = useState<number>();
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isTop || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isTop]);

  useEffect(() => {
    if (!isOpen && position === 'open') {
      sheetRef.current?.forceClose();
    } else if (!isOpen) {
      onExited(id);
    } else if (position === 'closed') {
      // The user dragged the sheet down, but onClose left isOpen true.
      sheetRef.current?.snapToIndex(0);
    }
  }, [id, isOpen, position, onExited]);

  function handleChange(index: number) {
    if (index === 0) {
      setPosition('open');
    }
  }

  function handleClosed() {
    setPosition('closed');
    if (isOpen) {
      onClose();
    }
  }

  return (
    <View
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, !isOpen && styles.closing, isHidden && styles.hidden]}
    >
      <Animated.View style={[styles.overlay, { backgroundColor: colors.scrim }, backdropStyle]}>
        <GuardedPressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.overlay}
        />
      </Animated.View>
      <View
        style={[styles.bounds, { marginTop: top, marginBottom: keyboardHeight }]}
        onLayout={event => setMaxHeight(event.nativeEvent.layout.height - MIN_TOP_GAP)}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          activeOffsetY={DRAG_ACTIVATION_OFFSETS}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={null}
          enableContentPanningGesture={isContentDraggable}
          enableDynamicSizing={!hasList}
          enablePanDownToClose
          handleComponent={SheetHandle}
          maxDynamicContentSize={maxHeight}
          snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
          onChange={handleChange}
          onClose={handleClosed}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <SheetContent {...contentProps} />
        </BottomSheet>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0 },
  closing: { pointerEvents: 'box-only' },
  // `display: 'none'` would reset the layout from which the library derives the sheet's position.
  hidden: { zIndex: -1, opacity: 0, pointerEvents: 'none' },
  bounds: { flex: 1, pointerEvents: 'box-none' },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
});
