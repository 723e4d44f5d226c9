import { fireEvent, screen } from '@testing-library/react-native';

import { FakeTimePicker } from '../../../test/fakes/FakeTimePicker';
import { renderComponent } from '../../../test/screens/renderComponent';
import { TimePickerSheet } from './TimePickerSheet';

function renderPicker(presentation, props = {}) {
  const onSelect = jest.fn();
  renderComponent(
    <TimePickerSheet
      isOpen
      title="Start time"
      timePicker={new FakeTimePicker(presentation)}
      value="17:00"
      onClose={jest.fn()}
      onSelect={onSelect}
      {...props}
    />,
  );
  return onSelect;
}

function changePickerTime(time) {
  fireEvent.changeText(screen.getByLabelText('Time'), time);
}

test('selects only the last time of an inline picker, on Done', () => {
  const onSelect = renderPicker('inline');

  changePickerTime('18:00');
  changePickerTime('18:30');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([['18:30']]);
});

test('selects the time of a dialog at once', () => {
  const onSelect = renderPicker('dialog');

  changePickerTime('18:30');

  expect(onSelect).toHaveBeenCalledWith('18:30');
});

test('opens the dialog from a row when the time can also be cleared', () => {
  const onSelect = renderPicker('dialog', {
    clearAction: { label: 'No time', onPress: jest.fn() },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Change time, 17:00' }));
  changePickerTime('18:30');

  expect(onSelect).toHaveBeenCalledWith('18:30');
});

test.each(['inline', 'dialog'])('runs the clear action with the %s picker', presentation => {
  const onPress = jest.fn();
  renderPicker(presentation, { clearAction: { label: 'No time', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'No time' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
