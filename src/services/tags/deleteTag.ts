import { updateTemplates } from '../../database/repositories/recurrenceRepository';
import { recordUnbackedChange } from '../../database/repositories/settingsRepository';
import { deleteTagRow, getTag } from '../../database/repositories/tagRepository';
import { isSameTagName } from '../../domain/tags/tag';
import type { ServiceContext } from '../ServiceContext';

/** Removes the tag from its events and from series templates. The events are kept. */
export async function deleteTag(
  { database, clock }: Pick<ServiceContext, 'database' | 'clock'>,
  tagId: string,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    await recordUnbackedChange(transaction, clock.getCurrentTime());
    const tag = await getTag(transaction, tagId);
    await deleteTagRow(transaction, tagId);
    await updateTemplates(transaction, template => ({
      ...template,
      tagNames: template.tagNames.filter(name => !isSameTagName(name, tag.name)),
    }));
  });
}
