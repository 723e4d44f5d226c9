export { TimePickerSheet, type TimePickerSheetProps } from './TimePickerSheet';
