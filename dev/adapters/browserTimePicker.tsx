import type { CSSProperties } from 'react';

import type { TimePicker, TimePickerViewProps } from '../../src/interfaces/TimePicker';
import { fonts, radius, spacing, typography, useTheme } from '../../src/theme';

function TimeInput({ value, colorScheme, accessibilityLabel, onChange }: TimePickerViewProps) {
  const { colors } = useTheme();

  return (
    <input
      type="time"
      required
      data-testid="time-picker"
      aria-label={accessibilityLabel}
      defaultValue={value}
      onChange={({ target }) => {
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
      style={{
        ...INPUT_STYLE,
        colorScheme,
        color: colors.textPrimary,
        backgroundColor: colors.controlTrack,
      }}
    />
  );
}

export const browserTimePicker: TimePicker = { presentation: 'inline', View: TimeInput };

const INPUT_STYLE: CSSProperties = {
  alignSelf: 'center',
  margin: spacing.lg,
  padding: spacing.lg,
  border: 'none',
  borderRadius: radius.input,
  fontFamily: fonts.monoMedium,
  fontSize: typography.display.fontSize,
};
