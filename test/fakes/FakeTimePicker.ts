import { createElement } from 'react';

import type { TimePicker, TimePickerViewProps } from '../../src/interfaces/TimePicker';

// Names the host component by string, because data-layer tests load this file without React Native.
function FakeTimePickerView({
  value,
  accessibilityLabel,
  onChange,
  onDismiss,
}: TimePickerViewProps) {
  return createElement('TextInput', {
    testID: 'time-picker',
    accessibilityLabel,
    value,
    onChangeText: onChange,
    onDismiss,
  });
}

/** A text input: `fireEvent.changeText(screen.getByTestId('time-picker'), '18:30')` picks a time. */
export class FakeTimePicker implements TimePicker {
  readonly presentation: TimePicker['presentation'];
  readonly View = FakeTimePickerView;

  constructor(presentation: TimePicker['presentation'] = 'inline') {
    this.presentation = presentation;
  }
}
