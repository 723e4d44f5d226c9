import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import type { EventDetails } from '../../domain/events/eventDraft';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';
import { usePdfExport } from '../schedule/usePdfExport';

export interface DetailActionsProps {
  event: EventDetails;
}

export function DetailActions({ event }: DetailActionsProps) {
  const { t } = useTranslation(['detail', 'common', 'pdf']);
  const navigation = useRootNavigation();
  const { exportPdf, isExporting } = usePdfExport(event.date);
  return (
    <ActionBar>
      <Button
        variant="outline"
        icon="content-copy"
        label={t('copy')}
        onPress={() => navigation.navigate('CopySchedule', { eventId: event.id })}
        style={styles.secondary}
      />
      <Button
        variant="outline"
        icon="file-pdf-box"
        label={t('pdf:action')}
        isLoading={isExporting}
        onPress={exportPdf}
        style={styles.secondary}
      />
      <Button
        icon="pencil-outline"
        label={t('common:edit')}
        onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
        style={styles.primary}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 2, paddingHorizontal: spacing.sm },
  primary: { flexGrow: 5 },
});
