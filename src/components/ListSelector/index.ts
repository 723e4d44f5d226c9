export { ListSelector, type ListSelectorProps } from './ListSelector';
