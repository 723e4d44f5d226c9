import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import type { DatedEvent } from '../../domain/events/event';
import { isDated } from '../../domain/events/eventDates';
import type { EventDetails } from '../../domain/events/eventDraft';
import { isTrip } from '../../domain/trips/tripLink';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';
import { usePdfExport } from '../schedule/usePdfExport';
import { TripPdfSheet } from '../trips/TripPdfSheet';

export interface DetailActionsProps {
  event: EventDetails;
}

function PdfButton({ event }: { event: DatedEvent }) {
  const { t } = useTranslation('pdf');
  const { exportPdf, isExporting } = usePdfExport();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon="file-pdf-box"
        label={t('action')}
        isLoading={isExporting}
        onPress={() => (isTrip(event) ? setIsSheetOpen(true) : exportPdf({ date: event.date }))}
        style={styles.secondary}
      />
      {isSheetOpen && (
        <TripPdfSheet trip={event} onSelect={exportPdf} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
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
      {isDated(event) && <PdfButton event={event} />}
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
