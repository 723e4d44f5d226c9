import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../../components/IconButton';
import { sizes, spacing, useTheme } from '../../theme';
import type { HeaderCollapse } from './useHeaderCollapse';

export interface CollapsingHeaderProps {
  collapse: HeaderCollapse;
  title: ReactNode;
  tabs: ReactNode;
  /** The search field and the filter chips. */
  children: ReactNode;
  onSearchPress: () => void;
}

/** The space above and below the tabs of the collapsed header. */
const TAB_MARGIN = spacing.cardGap;
const SEARCH_BUTTON_WIDTH = sizes.touchTarget + spacing.sm;
const SEARCH_FIELD_HEIGHT = sizes.control;

/** `title` slides off the screen, then `children` slide under `tabs`, which gain a search button. */
export function CollapsingHeader(props: CollapsingHeaderProps) {
  const { collapse, title, tabs, children, onSearchPress } = props;
  const { hiddenHeight, titleHeight } = collapse;
  const { t } = useTranslation('home');
  const background = { backgroundColor: useTheme().colors.background };
  const [isCollapsed, setIsCollapsed] = useState(false);

  const buttonProgress = useDerivedValue(() =>
    clamp((hiddenHeight.get() - titleHeight) / SEARCH_FIELD_HEIGHT, 0, 1),
  );
  useAnimatedReaction(
    () => buttonProgress.get() > 0.5,
    (isFieldCovered, wasFieldCovered) => {
      if (isFieldCovered !== (wasFieldCovered ?? false)) {
        scheduleOnRN(setIsCollapsed, isFieldCovered);
      }
    },
  );

  const upperStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(hiddenHeight.get(), titleHeight) }],
  }));
  const lowerStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -hiddenHeight.get() }] }));
  const tabsStyle = useAnimatedStyle(() => ({
    marginRight: buttonProgress.get() * SEARCH_BUTTON_WIDTH,
  }));
  const buttonStyle = useAnimatedStyle(() => ({ opacity: buttonProgress.get() }));

  function handleSearchPress() {
    collapse.expandHeader();
    onSearchPress();
  }

  return (
    <View style={styles.header}>
      <Animated.View style={[styles.upperLayer, background, upperStyle]}>
        <View
          aria-hidden={isCollapsed}
          style={isCollapsed && styles.inactive}
          onLayout={event => collapse.setTitleHeight(event.nativeEvent.layout.height - TAB_MARGIN)}
        >
          {title}
        </View>
        <View style={styles.tabRow}>
          <Animated.View style={[styles.tabs, tabsStyle]}>{tabs}</Animated.View>
          <Animated.View
            aria-hidden={!isCollapsed}
            style={[styles.searchButton, !isCollapsed && styles.inactive, buttonStyle]}
          >
            <IconButton icon="magnify" label={t('search.open')} onPress={handleSearchPress} />
          </Animated.View>
        </View>
      </Animated.View>
      <Animated.View
        aria-hidden={isCollapsed}
        style={[background, lowerStyle]}
        onLayout={event => collapse.setFiltersHeight(event.nativeEvent.layout.height)}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    overflow: 'hidden',
    pointerEvents: 'box-none',
    // Keeps the search field's shadow inside the clipped area.
    paddingBottom: spacing.xl,
    marginBottom: -spacing.xl,
  },
  upperLayer: { zIndex: 1 },
  tabRow: {
    justifyContent: 'center',
    marginHorizontal: spacing.screenMargin,
    marginBottom: TAB_MARGIN,
  },
  tabs: { zIndex: 1 },
  searchButton: { position: 'absolute', right: 0 },
  inactive: { pointerEvents: 'none' },
});
