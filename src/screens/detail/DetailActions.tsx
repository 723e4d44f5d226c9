import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import type { LocalDate } from '../../domain/dates';
import type { EventDetails } from '../../domain/events/eventDraft';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';
import { usePdfExport } from '../schedule/usePdfExport';

export interface DetailActionsProps {
  event: EventDetails;
}

function PdfButton({ date }: { date: LocalDate }) {
  const { t } = useTranslation('pdf');
  const { exportPdf, isExporting } = usePdfExport(date);
  return (
    <Button
      variant="outline"
      icon="file-pdf-box"
      label={t('action')}
      isLoading={isExporting}
      onPress={exportPdf}
      style={styles.secondary}
    />
  );
}

export function DetailActions({ event }: DetailActionsProps) {
  const { t } = useTranslation(['detail', 'common']);
  const navigation = useRootNavigation();
  return (
    <ActionBar>
      <Button
        variant="outline"
        icon="content-copy"
        label={t('copy')}
        onPress={() => navigation.navigate('CopySchedule', { eventId: event.id })}
        style={styles.secondary}
      />
      {event.date !== null && <PdfButton date={event.date} />}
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
