import type { ComponentType } from 'react';

import type { LocalTime } from '../domain/dates';

export interface TimePickerViewProps {
  value: LocalTime;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  /** An inline picker calls this on every change; a dialog calls it once, on confirmation. */
  onChange: (time: LocalTime) => void;
  /** Called when a dialog is cancelled. */
  onDismiss: () => void;
}

/** The platform's time picker. */
export interface TimePicker {
  /** An `inline` view needs a sheet around it; a `dialog` opens its own window when mounted. */
  presentation: 'inline' | 'dialog';
  View: ComponentType<TimePickerViewProps>;
}
