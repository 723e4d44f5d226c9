import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DatePickerSheet } from '../../components/DatePickerSheet';
import { Icon } from '../../components/Icon';
import type { EventRecord } from '../../domain/events/event';
import { canBecomeSomeday } from '../../domain/events/someday';
import { spacing } from '../../theme';
import { useRescheduling } from './useRescheduling';

export interface PastEventCardProps {
  event: EventRecord;
}

/** Offers a past Want event a new date, or none. */
export function PastEventCard({ event }: PastEventCardProps) {
  const { t } = useTranslation(['detail', 'common']);
  const { pickerProps, openPicker, clearDate } = useRescheduling(event);

  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <Icon name="clock-alert-outline" size={18} color="warning" />
        <AppText variant="captionMedium" color="warning" style={styles.text}>
          {t('reschedule.pastMessage')}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          size="compact"
          label={t('reschedule.newDate')}
          onPress={openPicker}
          style={styles.button}
        />
        {canBecomeSomeday(event) && (
          <Button
            variant="outline"
            size="compact"
            label={t('common:noDate')}
            onPress={clearDate}
            style={styles.button}
          />
        )}
      </View>
      <DatePickerSheet {...pickerProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
