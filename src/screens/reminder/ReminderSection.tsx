import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryNotice } from '../../components/RetryNotice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useSnackbar } from '../../components/Snackbar';
import { SwitchRow } from '../../components/SwitchRow';
import { TimePickerSheet } from '../../components/TimePickerSheet';
import { useDependencies } from '../../context/ServiceProvider';
import { useReminderStatus, useRescheduleReminders } from '../../hooks/reminders';
import { useSetReminderEnabled, useSettings } from '../../hooks/settings';
import { useFormatter } from '../../i18n';
import { useSaveSettings } from '../shared/useSaveSettings';
import { SystemSettingsRow } from './SystemSettingsRow';

/** The "reminder" section of Settings. */
export function ReminderSection() {
  const { t } = useTranslation(['reminder', 'common']);
  const { formatTime } = useFormatter();
  const { showSnackbar } = useSnackbar();
  const { timePicker } = useDependencies();
  const { reminderEnabled, reminderTime } = useSettings();
  const { permission, lastOutcome } = useReminderStatus();
  const { mutateAsync: setReminderEnabled } = useSetReminderEnabled();
  const saveSettings = useSaveSettings();
  const rescheduleReminders = useRescheduleReminders();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  // Android reports a permission that was never requested as missing, which is not yet a denial.
  const isDenied = permission?.isGranted === false && lastOutcome === 'permissionDenied';
  const isAlarmInexact = reminderEnabled && permission?.isGranted && !permission.canScheduleExactly;

  function showSaveError() {
    showSnackbar({ message: t('common:error.save') });
  }

  function handleToggle(isOn: boolean) {
    setReminderEnabled(isOn).catch(showSaveError);
  }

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
          onChange={handleToggle}
        />
        {isDenied && (
          <SystemSettingsRow
            title={t('openSystemSettings')}
            reason={t('permissionDenied')}
            page="notifications"
          />
        )}
        <Row
          icon="clock-outline"
          title={t('common:time')}
          value={formatTime(reminderTime)}
          onPress={() => setIsTimeSheetOpen(true)}
        />
        {isAlarmInexact && (
          <SystemSettingsRow
            title={t('allowExactAlarms')}
            reason={t('inexactAlarmWarning')}
            page="exactAlarms"
          />
        )}
      </RowGroup>
      {reminderEnabled && lastOutcome === 'failed' && (
        <RetryNotice message={t('scheduleFailed')} onRetry={rescheduleReminders} />
      )}
      <TimePickerSheet
        isOpen={isTimeSheetOpen}
        title={t('timeTitle')}
        timePicker={timePicker}
        value={reminderTime}
        onSelect={time => saveSettings({ reminderTime: time })}
        onClose={() => setIsTimeSheetOpen(false)}
      />
    </Section>
  );
}
