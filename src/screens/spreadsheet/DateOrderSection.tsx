import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectionRow } from '../../components/SelectionRow';
import { getYear } from '../../domain/dates';
import type { DateOrder } from '../../domain/spreadsheet/dateCell';
import type { DateReadings } from '../../domain/spreadsheet/dateOrder';
import { useFormatter } from '../../i18n';

export interface DateOrderSectionProps extends DateReadings {
  value: DateOrder;
  onChange: (dateOrder: DateOrder) => void;
}

/** Asks which date `sample` is. Options whose years differ are too long for segments. */
export function DateOrderSection({ sample, options, value, onChange }: DateOrderSectionProps) {
  const { t } = useTranslation('spreadsheet');
  const { formatMonthDay, formatMonthDayYear } = useFormatter();
  const label = t('dateQuestion', { sample });
  const hasOneYear = uniq(options.map(({ date }) => getYear(date))).length === 1;

  return (
    <Section label={label}>
      {hasOneYear ? (
        <SegmentedControl
          role="radiogroup"
          aria-label={label}
          options={options.map(({ order, date }) => ({
            value: order,
            label: formatMonthDay(date),
          }))}
          value={value}
          onChange={onChange}
        />
      ) : (
        <RowGroup role="radiogroup" aria-label={label}>
          {options.map(({ order, date }) => (
            <SelectionRow
              key={order}
              title={formatMonthDayYear(date)}
              isSelected={order === value}
              onPress={() => onChange(order)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
