import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useSnackbar } from '../../components/Snackbar';
import { SwitchRow } from '../../components/SwitchRow';
import { TimePickerSheet } from '../../components/TimePickerSheet';
import { useDependencies } from '../../context/ServiceProvider';
import { useReminderStatus } from '../../hooks/reminder/useReminderStatus';
import { useRescheduleReminders } from '../../hooks/reminder/useRescheduleReminders';
import { useSetReminderEnabled } from '../../hooks/reminder/useSetReminderEnabled';
import { useSettings } from '../../hooks/settings/useSettings';
import { useUpdateSettings } from '../../hooks/settings/useUpdateSettings';
import { useFormatter } from '../../i18n';
import { SystemSettingsRow } from './SystemSettingsRow';

/** The "reminder" section of Settings. */
export function ReminderSection() {
  const { t } = useTranslation(['reminder', 'common']);
  const { formatTime } = useFormatter();
  const { showSnackbar } = useSnackbar();
  const { notifier, timePicker } = useDependencies();
  const { reminderEnabled, reminderTime } = useSettings();
  const { permission, lastOutcome } = useReminderStatus();
  const { mutate: setReminderEnabled } = useSetReminderEnabled();
  const { mutate: updateSettings } = useUpdateSettings();
  const rescheduleReminders = useRescheduleReminders();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  // Android reports a permission that was never requested as missing, which is not yet a denial.
  const isDenied = permission?.isGranted === false && lastOutcome === 'permissionDenied';
  const mayBeLate = reminderEnabled && permission?.isGranted && !permission.canScheduleExactly;
  const saveOptions = { onError: () => showSnackbar({ message: t('common:error.save') }) };

  return (
    <Section label={t('section')} footnote={t('explanation')}>
      <RowGroup>
        <SwitchRow
          icon="bell-outline"
          tone="green"
          title={t('switch')}
          subtitle={
            permission && t(permission.isGranted ? 'permissionGranted' : 'permissionMissing')
          }
          isOn={reminderEnabled}
          onChange={isOn => setReminderEnabled(isOn, saveOptions)}
        />
        {isDenied && (
          <SystemSettingsRow
            title={t('openSystemSettings')}
            reason={t('permissionDenied')}
            openSettings={() => notifier.openNotificationSettings()}
          />
        )}
        <Row
          icon="clock-outline"
          title={t('common:time')}
          value={formatTime(reminderTime)}
          onPress={() => setIsTimeSheetOpen(true)}
        />
        {mayBeLate && (
          <SystemSettingsRow
            title={t('allowExactAlarms')}
            reason={t('mayBeLate')}
            openSettings={() => notifier.openExactAlarmSettings()}
          />
        )}
      </RowGroup>
      {reminderEnabled && lastOutcome === 'failed' && (
        <Notice
          variant="error"
          message={t('scheduleFailed')}
          action={{ label: t('common:tryAgain'), onPress: rescheduleReminders }}
        />
      )}
      <TimePickerSheet
        isOpen={isTimeSheetOpen}
        title={t('timeTitle')}
        timePicker={timePicker}
        value={reminderTime}
        onSelect={time => updateSettings({ reminderTime: time }, saveOptions)}
        onClose={() => setIsTimeSheetOpen(false)}
      />
    </Section>
  );
}
