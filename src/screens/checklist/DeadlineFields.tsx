import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldChip } from '../../components/FieldChip';
import { useDependencies } from '../../context/ServiceProvider';
import { useCurrentTime } from '../../context/TodayProvider';
import type { ChecklistItem } from '../../domain/checklist/checklistItem';
import { getNotificationTime, type Deadline } from '../../domain/checklist/deadlines';
import { isUpcoming } from '../../domain/reminder/notifications';
import { useSettings } from '../../hooks/settings';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';

export type DeadlineFieldName = 'dueDate' | 'dueTime';

export interface DeadlineFieldsProps extends Pick<ChecklistItem, DeadlineFieldName> {
  hasNotificationHint: boolean;
  onPressField: (fieldName: DeadlineFieldName) => void;
}

function NotificationHint(deadline: Deadline) {
  const { t } = useTranslation('checklist');
  const { formatTime } = useFormatter();
  const { clock } = useDependencies();
  const { reminderTime } = useSettings();
  const currentTime = useCurrentTime();
  const notificationTime = getNotificationTime(deadline, reminderTime, clock.getTimeZone());
  const hint = deadline.dueTime
    ? t('notification.hourBefore')
    : t('notification.atReminderTime', { time: formatTime(reminderTime) });

  return (
    <AppText variant="caption" color="textTertiary" style={styles.hint}>
      {isUpcoming(notificationTime, currentTime) ? hint : t('notification.tooLate')}
    </AppText>
  );
}

/** The due date and, once that is set, the due time. */
export function DeadlineFields(props: DeadlineFieldsProps) {
  const { dueDate, dueTime, hasNotificationHint, onPressField } = props;
  const { t } = useTranslation('checklist');
  const { formatDateWithYear, formatTime } = useFormatter();

  return (
    <View>
      <View style={styles.chips}>
        <FieldChip
          icon="calendar-outline"
          fieldName={t('dueDate')}
          valueText={dueDate && formatDateWithYear(dueDate)}
          onPress={() => onPressField('dueDate')}
        />
        {dueDate !== null && (
          <FieldChip
            icon="clock-outline"
            fieldName={t('dueTime')}
            valueText={dueTime && formatTime(dueTime)}
            onPress={() => onPressField('dueTime')}
          />
        )}
      </View>
      {dueDate !== null && hasNotificationHint && (
        <NotificationHint dueDate={dueDate} dueTime={dueTime} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  hint: { paddingHorizontal: spacing.xs, paddingTop: spacing.xxs },
});
