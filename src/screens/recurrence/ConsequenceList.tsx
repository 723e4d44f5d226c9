import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { radius, spacing, useTheme } from '../../theme';

export interface Consequence {
  icon: IconName;
  text: string;
  /** Marks a change to data that the user entered for single events. */
  isWarning?: boolean;
}

export interface ConsequenceListProps {
  consequences: readonly Consequence[];
  /** Names the action, in a sheet that has several. */
  label?: string;
}

/** States what an action will do, inside its confirmation sheet. */
export function ConsequenceList({ consequences, label }: ConsequenceListProps) {
  const { colors } = useTheme();
  if (consequences.length === 0) {
    return null;
  }
  return (
    <View style={[styles.list, { backgroundColor: colors.surfaceVariant }]}>
      {label ? (
        <AppText role="heading" variant="sectionLabel" color="accentText">
          {label}
        </AppText>
      ) : null}
      {consequences.map(({ icon, text, isWarning }) => (
        <View key={text} style={styles.item}>
          <Icon name={icon} size={18} color={isWarning ? 'warning' : 'textSecondary'} />
          <AppText
            variant="value"
            color={isWarning ? 'warning' : 'textPrimary'}
            style={styles.text}
          >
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
