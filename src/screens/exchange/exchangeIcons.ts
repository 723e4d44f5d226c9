import type { IconTileProps } from '../../components/IconTile';

export const EXCHANGE_ICONS = {
  import: { icon: 'calendar-plus', tone: 'violet' },
  spreadsheet: { icon: 'table-plus', tone: 'blue' },
  calendar: { icon: 'calendar-arrow-right', tone: 'teal' },
  costs: { icon: 'file-table-outline', tone: 'green' },
} satisfies Record<string, IconTileProps>;
