export { ExportButtons, type ExportButtonsProps } from './ExportButtons';
