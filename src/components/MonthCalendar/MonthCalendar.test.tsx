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
  ['monday', 'M'],
  ['sunday', 'S'],
])('starts the week on %s', (firstWeekday, expectedInitial) => {
  renderJanuary({ firstWeekday });

  const [firstInitial] = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });

  expect(firstInitial).toHaveTextContent(expectedInitial);
});
