export { MonthCalendar, type MonthCalendarProps } from './MonthCalendar';
export type { DayMarker } from './DayCell';
export { ListDot, type ListDotProps } from './ListDot';
export { SheetCalendarFrame } from './SheetCalendarFrame';
export { WeekStrip, type WeekStripProps } from './WeekStrip';
