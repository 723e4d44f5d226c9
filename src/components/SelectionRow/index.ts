export { SelectionRow, type SelectionRowProps } from './SelectionRow';
