import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { radius, spacing, useTheme } from '../../theme';

export interface Consequence {
  icon: IconName;
  text: string;
}

export interface ConsequenceListProps {
  consequences: readonly Consequence[];
}

/** States what an action will do, inside its confirmation sheet. */
export function ConsequenceList({ consequences }: ConsequenceListProps) {
  const { colors } = useTheme();
  if (consequences.length === 0) {
    return null;
  }
  return (
    <View style={[styles.list, { backgroundColor: colors.surfaceVariant }]}>
      {consequences.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <Icon name={icon} size={18} color="textSecondary" />
          <AppText variant="value" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.cardPadding,
    borderRadius: radius.input,
  },
  item: { flexDirection: 'row', gap: spacing.cardGap },
  text: { flex: 1 },
});
