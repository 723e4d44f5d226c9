export { RowGroupItem, type RowGroupItemProps } from './RowGroupItem';
