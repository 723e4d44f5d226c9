import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { MonthCalendar } from './MonthCalendar';

function renderJanuary(localeOverrides?) {
  renderComponent(
    <MonthCalendar
      month="2027-01"
      selectedDate="2027-01-20"
      today="2027-01-09"
      markers={{ '2027-01-09': { hasWent: true, hasWant: true } }}
      onMonthChange={jest.fn()}
      onSelectDate={jest.fn()}
    />,
    localeOverrides,
  );
}

test('labels a day with its full date and its markers', () => {
  renderJanuary();

  expect(screen.getByLabelText('Saturday 9 January 2027, Today, Went, Want')).toBeOnTheScreen();
});

test('marks the selected day', () => {
  renderJanuary();

  expect(screen.getByLabelText('Wednesday 20 January 2027')).toBeSelected();
});

test.each([
  [0, 'SMTWTFS'],
  [1, 'MTWTFSS'],
  [6, 'SSMTWTF'],
])('with firstWeekday %d, orders the weekdays as %s', (firstWeekday, expectedInitials) => {
  renderJanuary({ firstWeekday });

  const initials = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });

  expect(initials.map(initial => initial.props.children).join('')).toBe(expectedInitials);
});
