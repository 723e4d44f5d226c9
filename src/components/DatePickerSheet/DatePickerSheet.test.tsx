import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/screens/renderComponent';
import { DatePickerSheet } from './DatePickerSheet';

function renderPicker(props = {}) {
  const onSelect = jest.fn();
  renderComponent(
    <DatePickerSheet
      isOpen
      title="Date"
      value="2027-03-13"
      today="2027-01-09"
      onClose={jest.fn()}
      onSelect={onSelect}
      {...props}
    />,
  );
  return onSelect;
}

function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
}

test('selects a day of the next month', () => {
  const onSelect = renderPicker();

  pressControl('Next month');
  pressControl('Thursday 1 April 2027');

  expect(onSelect).toHaveBeenCalledWith('2027-04-01');
});

test('jumps to a year and a month', () => {
  const onSelect = renderPicker();

  pressControl('March 2027, choose a month');
  pressControl('2027, choose a year');
  pressControl('Earlier years');
  pressControl('2016');
  pressControl('February');
  pressControl('Monday 29 February 2016');

  expect(onSelect).toHaveBeenCalledWith('2016-02-29');
});

test('selects today from another month', () => {
  const onSelect = renderPicker();

  pressControl('Go to today');

  expect(onSelect).toHaveBeenCalledWith('2027-01-09');
});

test('disables the days before minDate', () => {
  renderPicker({ value: null, minDate: '2027-05-10' });

  expect(screen.getByLabelText('Sunday 9 May 2027')).toBeDisabled();
  expect(screen.getByLabelText('Monday 10 May 2027')).toBeEnabled();
});

test('does not page past the last supported month', () => {
  renderPicker({ value: '2199-12-31' });

  expect(screen.getByLabelText('Next month')).toBeDisabled();
});

test('runs the clear action', () => {
  const onPress = jest.fn();
  renderPicker({ clearAction: { label: 'No end date', onPress } });

  pressControl('No end date');

  expect(onPress).toHaveBeenCalledTimes(1);
});
