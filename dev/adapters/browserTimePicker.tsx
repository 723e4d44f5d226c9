import { range } from 'es-toolkit';
import type { CSSProperties } from 'react';

import { AppText } from '../../src/components/AppText';
import type { TimePicker, TimePickerViewProps } from '../../src/interfaces/TimePicker';
import { fonts, radius, spacing, useTheme } from '../../src/theme';

interface NumberSelectProps {
  label: string;
  value: number;
  options: number[];
  formatOption: (value: number) => string;
  onChange: (value: number) => void;
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatTwelveHour(hour: number): string {
  return String(hour % 12 || 12);
}

function formatDayPeriod(hour: number): string {
  return hour < 12 ? 'AM' : 'PM';
}

function NumberSelect({ label, value, options, formatOption, onChange }: NumberSelectProps) {
  const { colors } = useTheme();
  return (
    <select
      aria-label={label}
      value={value}
      onChange={event => onChange(Number(event.target.value))}
      style={{ ...SELECT_STYLE, color: colors.accentText, background: colors.accentContainer }}
    >
      {options.map(option => (
        <option key={option} value={option} style={OPTION_STYLE}>
          {formatOption(option)}
        </option>
      ))}
    </select>
  );
}

/** `<input type="time">` would follow the browser's clock format instead of `uses24HourClock`. */
function TimeSelects(props: TimePickerViewProps) {
  const { value, uses24HourClock, colorScheme, accessibilityLabel, onChange } = props;
  const hour = Number(value.slice(0, 2));
  const minute = Number(value.slice(3));
  const dayPeriodHours = hour < 12 ? range(12) : range(12, 24);

  function changeTime(newHour: number, newMinute = minute) {
    onChange(`${formatTwoDigits(newHour)}:${formatTwoDigits(newMinute)}`);
  }

  return (
    <div role="group" aria-label={accessibilityLabel} style={{ ...GROUP_STYLE, colorScheme }}>
      <NumberSelect
        label="Hour"
        value={hour}
        options={uses24HourClock ? range(24) : dayPeriodHours}
        formatOption={uses24HourClock ? formatTwoDigits : formatTwelveHour}
        onChange={changeTime}
      />
      <AppText aria-hidden variant="display">
        :
      </AppText>
      <NumberSelect
        label="Minute"
        value={minute}
        options={range(60)}
        formatOption={formatTwoDigits}
        onChange={newMinute => changeTime(hour, newMinute)}
      />
      {!uses24HourClock && (
        <NumberSelect
          label="Day period"
          value={hour}
          options={[hour % 12, (hour % 12) + 12]}
          formatOption={formatDayPeriod}
          onChange={changeTime}
        />
      )}
    </div>
  );
}

export const browserTimePicker: TimePicker = { presentation: 'inline', View: TimeSelects };

const GROUP_STYLE: CSSProperties = {
  display: 'flex',
  alignItems: 'center',
  gap: spacing.sm,
  marginBlock: spacing.lg,
};

const SELECT_STYLE: CSSProperties = {
  appearance: 'none',
  padding: spacing.lg,
  border: 'none',
  borderRadius: radius.card,
  font: `36px ${fonts.bold}`,
  textAlign: 'center',
  cursor: 'pointer',
};

const OPTION_STYLE: CSSProperties = { fontSize: 16 };
