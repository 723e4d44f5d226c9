import type { ChildRow, EventItems } from './childTables';

/** The fields that name a file in the photo directory. Deletion, recovery and backup follow them. */
export const FILE_FIELDS = {
  photos: ['fileUri', 'thumbnailUri'],
  attachments: ['fileUri'],
} satisfies { [Table in keyof EventItems]?: (keyof ChildRow<Table>)[] };

export type FileTableName = keyof typeof FILE_FIELDS;

export const FILE_TABLE_NAMES = Object.keys(FILE_FIELDS) as FileTableName[];

/** An event, a draft or the data of a backup. */
export type FileOwner = Partial<Pick<EventItems, FileTableName>>;

export function listFileRowIds(owner: FileOwner): string[] {
  return FILE_TABLE_NAMES.flatMap(table => (owner[table] ?? []).map(row => row.id));
}

export function listOwnedFileNames(owner: FileOwner): string[] {
  return FILE_TABLE_NAMES.flatMap(table => {
    const rows: Record<string, unknown>[] = owner[table] ?? [];
    return rows.flatMap(row => FILE_FIELDS[table].map(field => String(row[field])));
  });
}
