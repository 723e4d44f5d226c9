export { MenuSheet, type MenuAction, type MenuSheetProps } from './MenuSheet';
