import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { GenreIcon } from '../../components/GenreIcon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { DateRow } from './DateRow';
import { EventPickerSheet } from './EventPickerSheet';
import type { CopySource } from './useCopySource';
import { useEventSubtitle } from './useEventSubtitle';

export interface SourceSectionProps {
  source: CopySource;
}

function EventSource({ source }: SourceSectionProps) {
  const { t } = useTranslation('copy');
  const formatSubtitle = useEventSubtitle();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [event] = source.selectedEvents;

  return (
    <>
      <RowGroup>
        <Row
          title={event?.title ?? t('chooseEvent')}
          subtitle={event && formatSubtitle(event)}
          accessibilityHint={event && t('chooseEvent')}
          leading={<GenreIcon iconKey={event?.genre?.iconKey ?? null} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <EventPickerSheet
        isOpen={isPickerOpen}
        selectedEventId={event?.id}
        onSelect={source.selectEvent}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

function DaySource({ source }: SourceSectionProps) {
  const { t } = useTranslation('copy');
  const { status, sourceDate, dayEvents } = source;

  return (
    <>
      <RowGroup>
        <DateRow
          icon="calendar-blank-outline"
          title={t('sourceDay')}
          sheetTitle={t('chooseDay')}
          date={sourceDate}
          onChange={source.selectDate}
        />
      </RowGroup>
      {status === 'success' && dayEvents.length === 0 && <Notice message={t('emptyDay')} />}
    </>
  );
}

export function SourceSection({ source }: SourceSectionProps) {
  const { t } = useTranslation('copy');
  return (
    <Section label={t('from')}>
      {source.mode === 'event' ? <EventSource source={source} /> : <DaySource source={source} />}
      {source.status === 'error' && <ErrorState onRetry={source.reloadEvents} />}
    </Section>
  );
}
