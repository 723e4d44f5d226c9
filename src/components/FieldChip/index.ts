export { FieldChip, type FieldChipProps } from './FieldChip';
