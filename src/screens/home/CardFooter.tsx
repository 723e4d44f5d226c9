import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon, type IconName } from '../../components/Icon';
import { spacing, type ColorName } from '../../theme';

export interface CardFooterProps {
  icon: IconName;
  label: string;
  value?: string;
  color?: ColorName;
}

/** A line under a card's content. `value` wraps below `label` when the two do not fit. */
export function CardFooter({ icon, label, value, color = 'textSecondary' }: CardFooterProps) {
  return (
    <>
      <Divider />
      <View style={styles.footer}>
        <Icon name={icon} size={16} color={color} />
        <View style={styles.texts}>
          <AppText variant="captionMedium" color={color} numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="mono" color={color}>
              {value}
            </AppText>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
