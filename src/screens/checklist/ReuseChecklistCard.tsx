import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { Occurrence } from '../../domain/recurrence/series';
import { usePreviousChecklistEvent, useReusePreviousChecklist } from '../../hooks/checklist';
import { useFormatter } from '../../i18n';

export interface ReuseChecklistCardProps {
  occurrence: Occurrence;
}

/** Renders nothing unless an earlier occurrence has checklist items. */
export function ReuseChecklistCard({ occurrence }: ReuseChecklistCardProps) {
  const { t } = useTranslation(['checklist', 'common']);
  const { formatMonthDayYear } = useFormatter();
  const { data: previousEvent } = usePreviousChecklistEvent(occurrence);
  const { mutate: reuseChecklist, isError } = useReusePreviousChecklist();
  if (!previousEvent) {
    return null;
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="history"
          tone="green"
          title={t('reuse')}
          aria-label={t('reuse')}
          subtitle={t('reuseSource', {
            count: previousEvent.checklistItems.length,
            date: formatMonthDayYear(previousEvent.date),
          })}
          hasChevron={false}
          onPress={() => reuseChecklist(occurrence.id)}
        />
      </RowGroup>
      {isError && <Notice variant="error" message={t('common:error.save')} />}
    </>
  );
}
