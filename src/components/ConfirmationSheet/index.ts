export { ConfirmationSheet, type ConfirmationSheetProps } from './ConfirmationSheet';
