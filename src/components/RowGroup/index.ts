export { RowGroup, type RowGroupProps } from './RowGroup';
