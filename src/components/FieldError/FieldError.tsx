import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, useAnnouncement } from '../AppText';
import { Icon } from '../Icon';

export interface FieldErrorProps {
  /** Nothing is rendered without a message. */
  message?: string;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={16} color="error" />
      <AppText role="alert" variant="caption" color="error" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
