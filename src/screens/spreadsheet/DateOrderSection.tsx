import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getYear } from '../../domain/dates';
import type { DateOrder } from '../../domain/spreadsheet/dateCell';
import type { DateReadings } from '../../domain/spreadsheet/dateOrder';
import { useFormatter } from '../../i18n';

export interface DateOrderSectionProps extends DateReadings {
  value: DateOrder;
  onChange: (dateOrder: DateOrder) => void;
}

/** Asks which date `sample` is. The options show their years only if those differ. */
export function DateOrderSection({ sample, options, value, onChange }: DateOrderSectionProps) {
  const { t } = useTranslation('spreadsheet');
  const { formatMonthDay, formatMonthDayYear } = useFormatter();
  const label = t('dateQuestion', { sample });
  const hasOneYear = uniq(options.map(({ date }) => getYear(date))).length === 1;
  const formatOption = hasOneYear ? formatMonthDay : formatMonthDayYear;

  return (
    <Section label={label}>
      <SegmentedControl
        role="radiogroup"
        aria-label={label}
        options={options.map(({ order, date }) => ({ value: order, label: formatOption(date) }))}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
