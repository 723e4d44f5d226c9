export { DiscardSheet, type DiscardSheetProps } from './DiscardSheet';
