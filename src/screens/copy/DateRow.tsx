import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SheetCalendarFrame } from '../../components/MonthCalendar';
import { Row, type RowProps } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useToday } from '../../context/TodayProvider';
import { getYearMonth, type LocalDate } from '../../domain/dates';
import { useFormatter } from '../../i18n';
import { ScheduleCalendar } from '../schedule/ScheduleCalendar';

interface SheetCalendarProps {
  date: LocalDate | null;
  onChange: (date: LocalDate) => void;
}

export interface DateRowProps extends SheetCalendarProps, Pick<RowProps, 'icon' | 'title'> {
  sheetTitle: string;
  /** Shows "No date yet" under the calendar. */
  onClear?: () => void;
}

function SheetCalendar({ date, onChange }: SheetCalendarProps) {
  const today = useToday();
  const [month, setMonth] = useState(getYearMonth(date ?? today));
  return (
    <SheetCalendarFrame>
      <ScheduleCalendar
        month={month}
        selectedDate={date}
        onMonthChange={setMonth}
        onSelectDate={onChange}
      />
    </SheetCalendarFrame>
  );
}

/** Opens a calendar that marks the days with events. */
export function DateRow({ sheetTitle, date, onChange, onClear, ...rowProps }: DateRowProps) {
  const { t } = useTranslation();
  const { formatDateRangeWithYear } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(newDate: LocalDate) {
    setIsOpen(false);
    onChange(newDate);
  }

  function handleClear() {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <>
      <Row
        {...rowProps}
        value={formatDateRangeWithYear(date, null)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={sheetTitle} onClose={() => setIsOpen(false)}>
        <SheetCalendar date={date} onChange={handleChange} />
        {onClear && <Button variant="outline" label={t('noDate')} onPress={handleClear} />}
      </Sheet>
    </>
  );
}
