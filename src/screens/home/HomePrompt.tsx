import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar';
import { useToday } from '../../context/TodayProvider';
import { getListLayout } from '../../domain/eventList/eventListing';
import { useIsBackupPromptShown } from '../../hooks/backupPrompt';
import { useSettings } from '../../hooks/settings';
import { spacing } from '../../theme';
import { BackupSheet } from '../backup/BackupSheet';
import { useBackupFlow } from '../backup/useBackupFlow';
import { useSaveSettings } from '../shared/useSaveSettings';

function BackupPrompt() {
  const { t } = useTranslation('backup');
  const { showSnackbar } = useSnackbar();
  const saveSettings = useSaveSettings();
  const today = useToday();
  const backupFlow = useBackupFlow(method => showSnackbar({ message: t(`exported.${method}`) }));

  return (
    <>
      <Notice
        variant="warning"
        icon="tray-arrow-up"
        message={t('prompt')}
        action={{ label: t('promptAction'), onPress: backupFlow.startBackup }}
        onDismiss={() => saveSettings({ backupPromptDismissedDate: today })}
        style={styles.notice}
      />
      <BackupSheet flow={backupFlow} />
    </>
  );
}

function GestureHint() {
  const { t } = useTranslation('home');
  const saveSettings = useSaveSettings();
  return (
    <Notice
      icon="gesture-double-tap"
      message={t('gestureHint')}
      onDismiss={() => saveSettings({ isGestureHintDismissed: true })}
      style={styles.notice}
    />
  );
}

/** At most one prompt or hint. The backup prompt has priority. */
export function HomePrompt() {
  const settings = useSettings();
  const isBackupPromptShown = useIsBackupPromptShown();

  if (isBackupPromptShown === undefined) {
    return null;
  }
  if (isBackupPromptShown) {
    return <BackupPrompt />;
  }
  // The hint describes a drag, which the grid does not have.
  const isGrid = getListLayout(settings.homeList, settings) === 'grid';
  return settings.isGestureHintDismissed || isGrid ? null : <GestureHint />;
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.cardGap },
});
