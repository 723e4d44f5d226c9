export { DatePickerSheet, type DatePickerSheetProps } from './DatePickerSheet';
