import type { IconTileProps } from '../../components/IconTile';

export const EXCHANGE_ICONS = {
  import: { icon: 'calendar-import', tone: 'violet' },
  calendar: { icon: 'calendar-export', tone: 'teal' },
  costs: { icon: 'file-table-outline', tone: 'green' },
} satisfies Record<string, IconTileProps>;
