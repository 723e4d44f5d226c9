import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { radius, shadows, spacing, useIsCompactLayout, useTheme } from '../../theme';

interface MiniatureCardProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  style: StyleProp<ViewStyle>;
}

function MiniatureCard({ style, ...tileProps }: MiniatureCardProps) {
  const { colors } = useTheme();
  const tileSize = useIsCompactLayout() ? 48 : 68;
  const lineColor = { backgroundColor: colors.controlTrack };
  return (
    <Card style={[styles.card, style]}>
      <IconTile {...tileProps} size={tileSize} />
      <View style={[styles.line, styles.titleLine, lineColor]} />
      <View style={[styles.line, styles.dateLine, lineColor]} />
    </Card>
  );
}

export function EmptyIllustration() {
  return (
    <View aria-hidden style={styles.illustration}>
      <MiniatureCard icon="airplane" tone="blue" style={styles.left} />
      <MiniatureCard icon="music" tone="violet" style={styles.center} />
      <MiniatureCard icon="coffee-outline" tone="amber" style={styles.right} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: spacing.xl },
  card: { gap: spacing.xs, boxShadow: `${shadows.card}, ${shadows.searchField}` },
  left: { marginTop: spacing.xl, transform: [{ rotate: '-12deg' }] },
  center: { zIndex: 1, marginHorizontal: -spacing.xl },
  right: { marginTop: spacing.xxl, transform: [{ rotate: '10deg' }] },
  line: { height: 6, borderRadius: radius.pill },
  titleLine: { marginTop: spacing.sm },
  dateLine: { width: '60%' },
});
