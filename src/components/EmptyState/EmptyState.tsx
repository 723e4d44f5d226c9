import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, shadows, spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

export interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Artwork to use instead of `icon`. */
  illustration?: ReactNode;
  /** The next step. Its variant defaults to `tonal`. */
  action?: ButtonProps;
}

/** Centers itself in the free space of its parent. */
export function EmptyState({ title, message, icon, tone, illustration, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <Card style={styles.iconCard}>
          <IconTile icon={icon} tone={tone} size={64} />
        </Card>
      )}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textTertiary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button variant="tonal" size="compact" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCard: {
    marginBottom: spacing.lg,
    borderRadius: radius.sheet,
    boxShadow: shadows.searchField,
    transform: [{ rotate: '-6deg' }],
  },
  message: { maxWidth: 310 },
  action: { marginTop: spacing.sm },
});
