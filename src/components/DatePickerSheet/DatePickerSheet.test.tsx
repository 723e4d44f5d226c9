import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/screens/controls';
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

test('selects a day of the next month', async () => {
  const onSelect = renderPicker();

  await pressButton('Next month');
  await pressButton('Thursday 1 April 2027');

  expect(onSelect).toHaveBeenCalledWith('2027-04-01');
});

test('jumps to a year and a month', async () => {
  const onSelect = renderPicker();

  await pressButton('March 2027, choose a month');
  await pressButton('2027, choose a year');
  await pressButton('Earlier years');
  await pressButton('2016');
  await pressButton('February');
  await pressButton('Monday 29 February 2016');

  expect(onSelect).toHaveBeenCalledWith('2016-02-29');
});

test('selects today from another month', async () => {
  const onSelect = renderPicker();

  await pressButton('Go to today');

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

test('runs the clear action', async () => {
  const onPress = jest.fn();
  renderPicker({ clearAction: { label: 'No end date', onPress } });

  await pressButton('No end date');

  expect(onPress).toHaveBeenCalledTimes(1);
});
