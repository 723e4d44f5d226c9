import { useState } from 'react';

import { SheetCalendarFrame } from '../../components/MonthCalendar';
import { Row, type RowProps } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { getYearMonth, type LocalDate } from '../../domain/dates';
import { useFormatter } from '../../i18n';
import { ScheduleCalendar } from '../schedule/ScheduleCalendar';

interface SheetCalendarProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export interface DateRowProps extends SheetCalendarProps, Pick<RowProps, 'icon' | 'title'> {
  sheetTitle: string;
}

function SheetCalendar({ date, onChange }: SheetCalendarProps) {
  const [month, setMonth] = useState(getYearMonth(date));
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
export function DateRow({ sheetTitle, date, onChange, ...rowProps }: DateRowProps) {
  const { formatDateWithYear } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(newDate: LocalDate) {
    setIsOpen(false);
    onChange(newDate);
  }

  return (
    <>
      <Row {...rowProps} value={formatDateWithYear(date)} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={sheetTitle} onClose={() => setIsOpen(false)}>
        <SheetCalendar date={date} onChange={handleChange} />
      </Sheet>
    </>
  );
}
