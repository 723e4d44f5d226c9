import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ListSelector } from '../../components/ListSelector';
import { Section } from '../../components/Section';
import type { LocalDate } from '../../domain/dates';
import type { EventList } from '../../domain/events/event';
import { spacing } from '../../theme';
import { DateRow } from './DateRow';

export interface TargetSectionProps {
  /** Null copies to Someday, which is always in Want. */
  date: LocalDate | null;
  /** Null hides the selector. */
  list: EventList | null;
  canClearDate: boolean;
  onDateChange: (date: LocalDate | null) => void;
  onListChange: (list: EventList) => void;
}

export function TargetSection({
  date,
  list,
  canClearDate,
  onDateChange,
  onListChange,
}: TargetSectionProps) {
  const { t } = useTranslation('copy');
  return (
    <Section label={t('to')} footnote={t('explanation')}>
      <Card isPadded={false}>
        <DateRow
          icon="calendar-arrow-right"
          title={t('targetDate')}
          sheetTitle={t('chooseTargetDate')}
          date={date}
          onChange={onDateChange}
          onClear={canClearDate ? () => onDateChange(null) : undefined}
        />
        {list !== null && (
          <ListSelector
            role="radiogroup"
            value={list}
            onChange={onListChange}
            style={styles.list}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: spacing.cardPadding, marginBottom: spacing.cardPadding },
});
