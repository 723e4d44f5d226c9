export { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';
