export { OptionSheet, type SheetOption, type OptionSheetProps } from './OptionSheet';
