import { updateTemplates } from '../../database/repositories/recurrenceRepository';
import { recordUnbackedChange } from '../../database/repositories/settingsRepository';
import {
  copyTagAssignments,
  deleteTagRow,
  findTagByName,
  getTag,
  updateTag,
} from '../../database/repositories/tagRepository';
import type { Database } from '../../database/schema';
import { replaceTagName, tagNameSchema } from '../../domain/tags/tag';
import type { ServiceContext } from '../ServiceContext';

interface TagRenameRequest {
  tagId: string;
  name: string;
}

function renameInTemplates(transaction: Database, oldName: string, newName: string): Promise<void> {
  return updateTemplates(transaction, template => ({
    ...template,
    tagNames: replaceTagName(template.tagNames, oldName, newName),
  }));
}

/**
 * If another tag has `name`, merges the tag into it. Series templates follow in either case.
 * Resolves with the id of the tag that has `name`.
 */
export async function renameTag(
  { database, clock }: Pick<ServiceContext, 'database' | 'clock'>,
  { tagId, name }: TagRenameRequest,
): Promise<string> {
  const newName = tagNameSchema.parse(name);
  return database.transaction().execute(async transaction => {
    await recordUnbackedChange(transaction, clock.getCurrentTime());
    const tag = await getTag(transaction, tagId);
    const existingTag = await findTagByName(transaction, newName);
    if (existingTag && existingTag.id !== tagId) {
      await copyTagAssignments(transaction, tagId, existingTag.id);
      await deleteTagRow(transaction, tagId);
      await renameInTemplates(transaction, tag.name, existingTag.name);
      return existingTag.id;
    }
    await updateTag(transaction, { id: tagId, name: newName });
    await renameInTemplates(transaction, tag.name, newName);
    return tagId;
  });
}
