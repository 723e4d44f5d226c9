import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import type { Language } from '../../src/i18n';
import { radius, shadows, spacing, ThemeProvider, useTheme } from '../../src/theme';
import { AdIllustration } from './AdIllustration';
import type { FakeAdGate } from './FakeAdGate';

export interface FakeAdOverlayProps {
  adGate: FakeAdGate;
}

const TEXTS = {
  en: {
    label: 'Advertisement',
    title: 'A short break',
    message: 'This test ad closes in a moment.',
  },
  ja: { label: '広告', title: 'ちょっとひと休み', message: 'このテスト広告はまもなく閉じます。' },
} satisfies Record<Language, object>;

function AdPlaceholder({ durationMs }: { durationMs: number }) {
  const { label, title, message } = TEXTS[useTranslation().i18n.language as Language];
  const { colors } = useTheme();
  const [progress] = useState(() => new Animated.Value(0));
  const width = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [durationMs, progress]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal
      style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.scrim }]}
    >
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <View style={styles.illustration}>
          <AdIllustration />
        </View>
        <View style={styles.text}>
          <AppText variant="sectionLabel" color="accentText">
            {label}
          </AppText>
          <AppText variant="sheetTitle">{title}</AppText>
          <AppText color="textSecondary">{message}</AppText>
          <View style={[styles.track, { backgroundColor: colors.controlTrack }]}>
            <Animated.View style={[styles.progress, { width, backgroundColor: colors.accent }]} />
          </View>
        </View>
      </View>
    </View>
  );
}

/** Covers its parent while `adGate` shows an ad. Render it after `App`; it needs no provider. */
export function FakeAdOverlay({ adGate }: FakeAdOverlayProps) {
  const isAdVisible = useSyncExternalStore(adGate.subscribeToVisibility, adGate.isAdVisible);
  if (!isAdVisible) {
    return null;
  }
  return (
    <ThemeProvider appearance={adGate.appearance}>
      <AdPlaceholder durationMs={adGate.durationMs} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', padding: spacing.xl },
  card: { padding: spacing.sm, borderRadius: radius.sheet, boxShadow: shadows.floating },
  illustration: { aspectRatio: 4 / 3, borderRadius: radius.card, overflow: 'hidden' },
  text: { gap: spacing.xs, padding: spacing.lg },
  track: { marginTop: spacing.md, borderRadius: radius.pill, overflow: 'hidden' },
  progress: { height: spacing.xs },
});
