export { AddRow, type AddRowProps } from './AddRow';
