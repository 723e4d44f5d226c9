import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar';
import { useToday } from '../../context/TodayProvider';
import { getListLayout } from '../../domain/eventList/eventListing';
import type { EventList } from '../../domain/events/event';
import { useIsBackupPromptShown } from '../../hooks/backupPrompt';
import { useSettings } from '../../hooks/settings';
import { spacing } from '../../theme';
import { BackupSheet } from '../backup/BackupSheet';
import { useBackupFlow } from '../backup/useBackupFlow';
import { useSaveSettings } from '../shared/useSaveSettings';
import { OnThisDayCard } from './OnThisDayCard';
import { PastEventsRow } from './PastEventsRow';

export interface HomePromptProps {
  list: EventList;
  onEventPress: (eventId: string) => void;
}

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

/** Shows only the first that applies: the backup prompt, "On this day" or "Move all", the hint. */
export function HomePrompt({ list, onEventPress }: HomePromptProps) {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const today = useToday();
  const isBackupPromptShown = useIsBackupPromptShown();
  // The hint describes a drag, which the grid does not have.
  const isGrid = getListLayout(list, settings) === 'grid';
  const hint = settings.isGestureHintDismissed || isGrid ? null : <GestureHint />;

  if (isBackupPromptShown === undefined) {
    return null;
  }
  if (isBackupPromptShown) {
    return <BackupPrompt />;
  }
  if (list === 'want') {
    return <PastEventsRow fallback={hint} />;
  }
  if (settings.onThisDayDismissedDate === today) {
    return hint;
  }
  return (
    <OnThisDayCard
      fallback={hint}
      onEventPress={onEventPress}
      onDismiss={() => saveSettings({ onThisDayDismissedDate: today })}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.cardGap },
});
