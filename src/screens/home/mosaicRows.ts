import type { EventSummary, MonthSummary } from '../../domain/eventList/eventListing';
import type { EventRowData } from './eventRows';

/** Up to `COLUMN_COUNT` consecutive events of one month. */
export interface MosaicRowData {
  key: string;
  monthHeader: MonthSummary | null;
  events: EventSummary[];
}

export interface TileFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface MosaicRowLayout {
  height: number;
  tiles: { event: EventSummary; frame: TileFrame }[];
}

export const TILE_GAP = 6;
const COLUMN_COUNT = 3;

export function buildMosaicRows(eventRows: readonly EventRowData[]): MosaicRowData[] {
  const rows: MosaicRowData[] = [];
  for (const { event, monthHeader } of eventRows) {
    const lastRow = rows.at(-1);
    if (lastRow && monthHeader === null && lastRow.events.length < COLUMN_COUNT) {
      lastRow.events.push(event);
    } else {
      rows.push({ key: event.id, monthHeader, events: [event] });
    }
  }
  return rows;
}

function divideLength(length: number, partCount: number): number {
  return (length - TILE_GAP * (partCount - 1)) / partCount;
}

/**
 * Fills `rowWidth` with the tiles of `events`. A large tile spans two columns and doubles the row's
 * height. The other tiles are stacked beside it: on its left, unless it is the first event.
 */
export function layOutMosaicRow(
  events: readonly EventSummary[],
  rowWidth: number,
): MosaicRowLayout {
  const smallEdge = divideLength(rowWidth, COLUMN_COUNT);
  const largeEdge = 2 * smallEdge + TILE_GAP;
  const smallEvents = events.filter(event => !event.tile?.isLarge);
  const hasLargeTile = smallEvents.length < events.length;
  const isStackOnLeft = smallEvents[0] === events[0];

  function getFrame(event: EventSummary): TileFrame {
    if (event.tile?.isLarge) {
      const width = smallEvents.length === 0 ? rowWidth : largeEdge;
      return { left: isStackOnLeft ? rowWidth - width : 0, top: 0, width, height: largeEdge };
    }
    const index = smallEvents.indexOf(event);
    if (hasLargeTile) {
      const height = divideLength(largeEdge, smallEvents.length);
      const left = isStackOnLeft ? 0 : rowWidth - smallEdge;
      return { left, top: index * (height + TILE_GAP), width: smallEdge, height };
    }
    const width = divideLength(rowWidth, events.length);
    return { left: index * (width + TILE_GAP), top: 0, width, height: smallEdge };
  }

  return {
    height: hasLargeTile ? largeEdge : smallEdge,
    tiles: events.map(event => ({ event, frame: getFrame(event) })),
  };
}
