import { fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';

import { toInstant, type LocalDate } from '../../src/domain/dates';
import { performAction, pressButton, typeText } from './controls';

/** Opens the calendar of the row `rowTitle` and selects `date`, which is from 2020 to 2031. */
export async function pickDate(rowTitle: string, date: LocalDate): Promise<void> {
  await openYearPage(rowTitle);
  await selectDateOnYearPage(date);
}

export async function openYearPage(rowTitle: string): Promise<void> {
  await pressButton(new RegExp(`^${rowTitle}, `));
  await pressButton(/choose a month$/);
  await pressButton(/choose a year$/);
}

export async function selectDateOnYearPage(date: LocalDate): Promise<void> {
  const instant = toInstant(date);
  const labels = [
    format(instant, 'yyyy'),
    format(instant, 'MMMM'),
    new RegExp(`^${format(instant, 'EEEE d MMMM yyyy')}`),
  ];
  for (const label of labels) {
    await performAction(() => fireEvent.press(screen.getByLabelText(label)));
  }
}

/** Opens the time picker of the row `rowTitle` and confirms `time`, such as `18:30`. */
export async function pickTime(rowTitle: string, time: string): Promise<void> {
  await pressButton(new RegExp(`^${rowTitle}, `));
  await typeText('Time', time);
  await pressButton('Done');
}
