export { FigureRow, type Figure, type FigureRowProps } from './FigureRow';
