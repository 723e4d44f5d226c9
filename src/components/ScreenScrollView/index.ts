export { ScreenScrollView, type ScreenScrollViewProps } from './ScreenScrollView';
