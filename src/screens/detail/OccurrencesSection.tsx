import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryNotice } from '../../components/RetryNotice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import type { Occurrence } from '../../domain/recurrence/series';
import { useNearbyOccurrences } from '../../hooks/series';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { OccurrenceList } from './OccurrenceList';
import { OccurrenceRow } from './OccurrenceRow';

export interface OccurrencesSectionProps {
  occurrence: Occurrence;
}

/** Links to the nearest occurrences with their costs, and to a sheet of all of them. */
export function OccurrencesSection({ occurrence }: OccurrencesSectionProps) {
  const { t } = useTranslation('detail');
  const navigation = useRootNavigation();
  const { data: nearby, isError, refetch } = useNearbyOccurrences(occurrence);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openEvent(eventId: string) {
    setIsSheetOpen(false);
    if (eventId !== occurrence.id) {
      navigation.push('EventDetail', { eventId });
    }
  }

  if (isError) {
    return <RetryNotice message={t('occurrences.loadFailed')} onRetry={refetch} />;
  }
  if (!nearby || nearby.otherCount === 0) {
    return null;
  }
  return (
    <Section label={t('occurrences.title')}>
      <RowGroup>
        {nearby.events.map(event => (
          <OccurrenceRow key={event.id} event={event} onPress={() => openEvent(event.id)} />
        ))}
        {nearby.otherCount > nearby.events.length && (
          <Row
            title={t('occurrences.showAll', { total: nearby.otherCount + 1 })}
            color="accentText"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      <Sheet
        hasList
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('occurrences.sheetTitle')}
      >
        <OccurrenceList occurrence={occurrence} onSelect={openEvent} />
      </Sheet>
    </Section>
  );
}
