import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { sizes, spacing } from '../../theme';

export interface DateLinkProps {
  text: string;
  /** Tells a screen reader what a press does. */
  actionName: string;
  onPress: () => void;
}

export function DateLink({ text, actionName, onPress }: DateLinkProps) {
  return (
    <PressableSurface aria-label={`${text}, ${actionName}`} onPress={onPress} style={styles.link}>
      <AppText variant="value" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={18} color="textTertiary" />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
