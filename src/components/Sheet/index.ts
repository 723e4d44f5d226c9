export { Sheet } from './Sheet';
export { SheetList } from './SheetList';
export type { SheetProps } from './SheetPanel';
export { SheetProvider, useSheetHost } from './SheetProvider';
export { SheetRowGroup } from './SheetRowGroup';
export { SheetSearchField } from './SheetSearchField';
