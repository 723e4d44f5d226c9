import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalTime } from '../../domain/dates';
import { useFormatter } from '../../i18n';
import type { TimePicker, TimePickerViewProps } from '../../interfaces/TimePicker';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { Row } from '../Row';
import { Sheet, SheetRowGroup, type SheetProps } from '../Sheet';

export interface TimePickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  timePicker: TimePicker;
  value: LocalTime | null;
  /** The time at which the picker opens while `value` is null. */
  defaultValue?: LocalTime;
  /** Called after `onClose`, when the user confirms a time. */
  onSelect: (time: LocalTime) => void;
  /** A button that removes an optional time, shown while `value` is set. Called after `onClose`. */
  clearAction?: { label: string; onPress: () => void };
}

interface PickerProps extends TimePickerViewProps {
  timePicker: TimePicker;
}

/** Holds the changes of an inline picker until Done is pressed. */
function InlinePicker({ timePicker, value, onChange, ...viewProps }: PickerProps) {
  const { t } = useTranslation();
  const [draftTime, setDraftTime] = useState(value);

  return (
    <>
      <View style={styles.picker}>
        <timePicker.View {...viewProps} value={draftTime} onChange={setDraftTime} />
      </View>
      <Button label={t('done')} onPress={() => onChange(draftTime)} />
    </>
  );
}

/** A dialog has no room for the clear action, so the sheet offers it beside this row. */
function DialogPickerRow({ timePicker, ...viewProps }: PickerProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <SheetRowGroup>
        <Row
          icon="clock-outline"
          title={t('changeTime')}
          value={formatTime(viewProps.value)}
          onPress={() => setIsDialogOpen(true)}
        />
      </SheetRowGroup>
      {isDialogOpen && (
        <timePicker.View
          {...viewProps}
          onDismiss={() => setIsDialogOpen(false)}
          onChange={time => {
            setIsDialogOpen(false);
            viewProps.onChange(time);
          }}
        />
      )}
    </>
  );
}

/** Presents the platform's time picker: in a sheet if it is inline, or as its own dialog. */
export function TimePickerSheet({
  timePicker,
  value,
  defaultValue = '12:00',
  onSelect,
  clearAction,
  ...sheetProps
}: TimePickerSheetProps) {
  const { isOpen, onClose } = sheetProps;
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { uses24HourClock } = useFormatter();
  const isDialog = timePicker.presentation === 'dialog';
  const canClear = clearAction !== undefined && value !== null;
  const viewProps: TimePickerViewProps = {
    value: value ?? defaultValue,
    uses24HourClock,
    colorScheme,
    accessibilityLabel: t('time'),
    onDismiss: onClose,
    onChange: time => {
      onClose();
      onSelect(time);
    },
  };

  function handleClear() {
    onClose();
    clearAction?.onPress();
  }

  if (isDialog && !canClear) {
    return isOpen ? <timePicker.View {...viewProps} /> : null;
  }
  const Picker = isDialog ? DialogPickerRow : InlinePicker;
  return (
    <Sheet {...sheetProps} isContentDraggable={isDialog}>
      <Picker {...viewProps} timePicker={timePicker} />
      {canClear && <Button variant="outline" label={clearAction.label} onPress={handleClear} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
