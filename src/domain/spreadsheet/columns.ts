import { omitBy } from 'es-toolkit';

import { createNameLookup } from './nameLookup';
import type { TableColumn } from './table';

export const COLUMN_FIELDS = [
  'title',
  'date',
  'endDate',
  'startTime',
  'endTime',
  'list',
  'genre',
  'tags',
  'destination',
  'notes',
  'budget',
  'actual',
  'currency',
  'category',
  'label',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The index of the column that each field is read from. A column has at most one field. */
export type ColumnIndexes = Partial<Record<ColumnField, number>>;

/** Returns the cell of one row for `field`, or an empty string. */
export type CellReader = (field: ColumnField) => string;

/** Model-written, separated by spaces, with the most specific name of each language first. */
const COLUMN_NAMES: Record<ColumnField, string> = {
  title:
    'title eventTitle eventName event what name subject show activity outing artist ' +
    'タイトル イベント名 イベント 公演名 ライブ名 作品名 件名 題名 名称 名前 予定 内容 アーティスト',
  date: 'date startDate eventDate when day 日付 開始日 開催日 公演日 年月日 日時 日程 日にち',
  endDate: 'endDate lastDay until 終了日 最終日',
  startTime: 'startTime time 開始時刻 開始時間 開演時間 開演 時刻 時間',
  endTime: 'endTime 終了時刻 終了時間 終演',
  list: 'list status リスト ステータス 状態',
  genre: 'genre type kind ジャンル 種類 種別',
  tags: 'tags tag タグ',
  destination: 'destination venue place location where address 目的地 行き先 会場 場所 住所',
  notes: 'notes note memo comments comment description メモ 備考 感想 コメント 説明',
  budget: 'budget planned estimate 予算 見積',
  actual:
    'actual paid spent amount cost price ticketPrice total ' +
    '実費 実績 支払額 支出 金額 費用 料金 値段 価格 チケット代 合計',
  currency: 'currency 通貨',
  category: 'category カテゴリ カテゴリー 費目 分類',
  label: 'label item 項目名 項目 品目',
};

/** A unit or a hint that ends a column's name, as in `Price (EUR)` and `金額（円）`. */
const UNIT_PATTERN = /[(（[]([^()（）[\]]*)[)）\]]$/;

const findKnownName = createNameLookup(
  COLUMN_FIELDS.flatMap(field =>
    COLUMN_NAMES[field].split(' ').map((name, rank) => ({ field, name, rank })),
  ),
  ({ name }) => [name],
);

/** Returns an empty string if `columnName` has no unit. */
export function getColumnUnit(columnName: string): string {
  return UNIT_PATTERN.exec(columnName)?.[1] ?? '';
}

/** Of several columns that match one field, the first with the most specific name gets it. */
export function matchColumns(
  columns: readonly Pick<TableColumn, 'index' | 'name'>[],
): ColumnIndexes {
  const columnIndexes: ColumnIndexes = {};
  const bestRanks = new Map<ColumnField, number>();
  for (const { index, name } of columns) {
    const match = findKnownName(name.replace(UNIT_PATTERN, ''));
    if (match && match.rank < (bestRanks.get(match.field) ?? Infinity)) {
      bestRanks.set(match.field, match.rank);
      columnIndexes[match.field] = index;
    }
  }
  return columnIndexes;
}

export function getColumnField(
  columnIndexes: ColumnIndexes,
  columnIndex: number,
): ColumnField | null {
  return COLUMN_FIELDS.find(field => columnIndexes[field] === columnIndex) ?? null;
}

/** The column loses its former field, and `field` its former column. Null leaves the column out. */
export function assignColumn(
  columnIndexes: ColumnIndexes,
  columnIndex: number,
  field: ColumnField | null,
): ColumnIndexes {
  const otherIndexes = omitBy(columnIndexes, index => index === columnIndex);
  return field ? { ...otherIndexes, [field]: columnIndex } : otherIndexes;
}
