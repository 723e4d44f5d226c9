import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TravelMode } from '../../interfaces/RoutePlanner';
import { shadows, spacing, useFontScale, useTheme } from '../../theme';

export interface MapControlsProps extends Pick<ViewProps, 'onLayout'> {
  mode: TravelMode;
  onModeChange: (mode: TravelMode) => void;
  onBack: () => void;
}

/** Larger labels fill their segments, and leave no room for an icon. */
const MAX_ICON_FONT_SCALE = 1.3;

export function MapControls({ mode, onModeChange, onBack, onLayout }: MapControlsProps) {
  const { t } = useTranslation(['route', 'common']);
  const { colors } = useTheme();
  const hasIcons = useFontScale() <= MAX_ICON_FONT_SCALE;
  const paddingTop = useSafeAreaInsets().top + spacing.cardGap;

  return (
    <View onLayout={onLayout} style={[styles.controls, { paddingTop }]}>
      <IconButton
        icon="arrow-left"
        label={t('common:back')}
        onPress={onBack}
        style={styles.floating}
      />
      <SegmentedControl
        aria-label={t('modeLabel')}
        options={[
          {
            value: 'driving',
            label: t('mode.driving'),
            icon: hasIcons ? 'car-outline' : undefined,
          },
          { value: 'walking', label: t('mode.walking'), icon: hasIcons ? 'walk' : undefined },
        ]}
        value={mode}
        onChange={onModeChange}
        style={[styles.modes, styles.floating, { borderColor: colors.surface }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    pointerEvents: 'box-none',
  },
  modes: { flex: 1, borderWidth: 1 },
  floating: { boxShadow: shadows.searchField },
});
