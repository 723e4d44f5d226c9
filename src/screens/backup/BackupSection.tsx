import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useSnackbar } from '../../components/Snackbar';
import { useDependencies } from '../../context/ServiceProvider';
import { useToday } from '../../context/TodayProvider';
import { countDaysBetween } from '../../domain/dates';
import { toZonedDateTime } from '../../domain/timeZone';
import { useSettings } from '../../hooks/settings';
import { BackupSheet } from './BackupSheet';
import { RecoveredPhotosCard } from './RecoveredPhotosCard';
import { RestoreSheet } from './RestoreSheet';
import { useBackupFlow } from './useBackupFlow';
import { useRestoreFlow } from './useRestoreFlow';

function useLastBackupText(): string {
  const { t } = useTranslation('backup');
  const { lastBackupAt } = useSettings();
  const { clock } = useDependencies();
  const today = useToday();
  if (lastBackupAt === null) {
    return t('lastBackup.never');
  }
  const backupTime = toZonedDateTime(new Date(lastBackupAt), clock.getTimeZone());
  // The age is negative for a backup from a device whose clock was ahead.
  const ageDays = countDaysBetween(backupTime.date, today);
  return ageDays > 0 ? t('lastBackup.daysAgo', { count: ageDays }) : t('lastBackup.today');
}

/** The "your data" section of Settings. */
export function BackupSection() {
  const { t } = useTranslation('backup');
  const { showSnackbar } = useSnackbar();
  const lastBackupText = useLastBackupText();
  const backupFlow = useBackupFlow(method => showSnackbar({ message: t(`exported.${method}`) }));
  const restoreFlow = useRestoreFlow();

  return (
    <Section label={t('section')}>
      <RowGroup>
        <Row
          icon="tray-arrow-up"
          tone="blue"
          title={t('backUp')}
          subtitle={lastBackupText}
          onPress={backupFlow.startBackup}
        />
        <Row
          icon="tray-arrow-down"
          tone="amber"
          title={t('restore')}
          subtitle={t('restoreHint')}
          onPress={restoreFlow.chooseFile}
        />
      </RowGroup>
      <RecoveredPhotosCard />
      <BackupSheet flow={backupFlow} />
      <RestoreSheet flow={restoreFlow} />
    </Section>
  );
}
