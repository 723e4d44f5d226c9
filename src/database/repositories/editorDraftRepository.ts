import { attempt } from 'es-toolkit';
import { sql } from 'kysely';

import { editorDraftSchema, type EditorDraft } from '../../domain/events/editorDraft';
import type { Database } from '../schema';

interface StoredDraft {
  id: string;
  /** Null when the row cannot be parsed. */
  draft: EditorDraft | null;
  parseError: unknown;
}

/** In creation order. */
export async function listStoredDrafts(database: Database): Promise<StoredDraft[]> {
  const rows = await database
    .selectFrom('editorDraft')
    .selectAll()
    .orderBy(sql`rowid`)
    .execute();
  return rows.map(({ id, content }) => {
    const [parseError, draft] = attempt(() => editorDraftSchema.parse(JSON.parse(content)));
    return { id, draft, parseError };
  });
}

export async function writeEditorDraft(database: Database, draft: EditorDraft): Promise<void> {
  const content = JSON.stringify(draft);
  await database
    .insertInto('editorDraft')
    .values({ id: draft.id, content })
    .onConflict(conflict => conflict.column('id').doUpdateSet({ content }))
    .execute();
}

export async function deleteEditorDraft(database: Database, draftId: string): Promise<void> {
  await database.deleteFrom('editorDraft').where('id', '=', draftId).execute();
}
