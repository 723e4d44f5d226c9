import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toInstant, toLocalTime, type LocalDate } from '../domain/dates';
import type { TimePicker, TimePickerViewProps } from '../interfaces/TimePicker';
import { reportError } from './reportError';

/** The library needs a full date. No zone changes its offset on this one, so every time exists. */
const REFERENCE_DATE: LocalDate = '2026-01-15';

function TimeSpinner({ value, colorScheme, accessibilityLabel, onChange }: TimePickerViewProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={toInstant(REFERENCE_DATE, value)}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      style={styles.spinner}
      onValueChange={(_event, instant) => {
        onChange(toLocalTime(instant));
      }}
    />
  );
}

/** The library's Android component resets the dial whenever a callback's identity changes. */
function TimeDialog({ value, uses24HourClock, onChange, onDismiss }: TimePickerViewProps) {
  const reportChange = useEffectEvent(onChange);
  const reportDismissal = useEffectEvent(onDismiss);
  const getInitialInstant = useEffectEvent(() => toInstant(REFERENCE_DATE, value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: getInitialInstant(),
      is24Hour: uses24HourClock,
      onValueChange: (_event, instant) => {
        reportChange(toLocalTime(instant));
      },
      onDismiss: reportDismissal,
      onError: error => {
        reportError(error);
        reportDismissal();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss('time').catch(reportError);
    };
  }, [uses24HourClock]);

  return null;
}

export function createTimePicker(): TimePicker {
  return Platform.OS === 'ios'
    ? { presentation: 'inline', View: TimeSpinner }
    : { presentation: 'dialog', View: TimeDialog };
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
