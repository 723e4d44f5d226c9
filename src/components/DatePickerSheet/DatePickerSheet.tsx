import { useState } from 'react';

import { getYearMonth, MIN_DATE, type LocalDate } from '../../domain/dates';
import { Button } from '../Button';
import { MonthCalendar, SheetCalendarFrame, type MonthCalendarProps } from '../MonthCalendar';
import { Sheet, type SheetProps } from '../Sheet';

export interface DatePickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  value: LocalDate | null;
  today: LocalDate;
  minDate?: LocalDate;
  /** Called after `onClose`, as soon as a day is pressed. */
  onSelect: (date: LocalDate) => void;
  /** A button that removes an optional date. `onPress` is called after `onClose`. */
  clearAction?: { label: string; onPress: () => void };
}

function PickerCalendar(props: Omit<MonthCalendarProps, 'month' | 'onMonthChange'>) {
  const { selectedDate, today, minDate } = props;
  const isSelectable = selectedDate !== null && selectedDate >= (minDate ?? MIN_DATE);
  const [month, setMonth] = useState(
    getYearMonth(isSelectable ? selectedDate : (minDate ?? today)),
  );

  return (
    <SheetCalendarFrame>
      <MonthCalendar {...props} month={month} onMonthChange={setMonth} />
    </SheetCalendarFrame>
  );
}

/** Opens at the month of `value`; without a selectable one, at that of `minDate` or `today`. */
export function DatePickerSheet({
  value,
  today,
  minDate,
  onSelect,
  clearAction,
  ...sheetProps
}: DatePickerSheetProps) {
  function handleSelect(date: LocalDate) {
    sheetProps.onClose();
    onSelect(date);
  }

  function handleClear() {
    sheetProps.onClose();
    clearAction?.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <PickerCalendar
        selectedDate={value}
        today={today}
        minDate={minDate}
        onSelectDate={handleSelect}
      />
      {clearAction && <Button variant="outline" label={clearAction.label} onPress={handleClear} />}
    </Sheet>
  );
}
