import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTimePicker } from './timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn().mockResolvedValue(true) },
}));

const props = {
  value: '18:30',
  uses24HourClock: true,
  colorScheme: 'dark',
  accessibilityLabel: 'Start time',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

function renderTimePicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const timePicker = createTimePicker();
  render(<timePicker.View {...props} />);
  return timePicker;
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['ios', 'inline'],
  ['android', 'dialog'],
])('on %s has presentation %s', (platform, expectedPresentation) => {
  expect(renderTimePicker(platform).presentation).toBe(expectedPresentation);
});

test('reports a spinner change as a local time', () => {
  renderTimePicker('ios');

  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date('2026-01-15T07:05'),
  );

  expect(props.onChange).toHaveBeenCalledWith('07:05');
});

test('opens the dialog at the current value', () => {
  renderTimePicker('android');

  expect(getDialogOptions()).toMatchObject({ value: new Date('2026-01-15T18:30'), is24Hour: true });
});

test('reports a confirmed dialog as a local time', () => {
  renderTimePicker('android');

  getDialogOptions().onValueChange({}, new Date('2026-01-15T00:00'));

  expect(props.onChange).toHaveBeenCalledWith('00:00');
});

test('reports a cancelled dialog', () => {
  renderTimePicker('android');

  getDialogOptions().onDismiss();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog when a callback changes', () => {
  const { View } = renderTimePicker('android');

  screen.rerender(<View {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  renderTimePicker('android');

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
