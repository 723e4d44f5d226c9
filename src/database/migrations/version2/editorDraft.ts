import type { Database } from '../../schema';
import { executeStatements } from '../executeStatements';

/** No foreign key refers to `event`, because a draft can precede or outlive its event. */
export function createEditorDraftTable(transaction: Database): Promise<void> {
  return executeStatements(transaction, [
    'CREATE TABLE editorDraft (id TEXT NOT NULL PRIMARY KEY, content TEXT NOT NULL) STRICT',
  ]);
}
