import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useSnackbar } from '../../components/Snackbar';
import { isSameTagName, tagSchema, type Tag, type TagUsage } from '../../domain/tags/tag';
import { useRenameTag } from '../../hooks/tags';
import { MergeConfirmationSheet } from './MergeConfirmationSheet';

export interface RenameTagSheetProps {
  tag: TagUsage;
  otherTags: readonly TagUsage[];
  onClose: () => void;
}

/** The name of one of `otherTags` merges the two tags, after a confirmation. */
export function RenameTagSheet({ tag, otherTags, onClose }: RenameTagSheetProps) {
  const { t } = useTranslation('tags');
  const { showSnackbar } = useSnackbar();
  const renameMutation = useRenameTag();
  const [targetTag, setTargetTag] = useState<Tag | null>(null);
  const { control, formState, handleSubmit } = useForm<Tag>({
    defaultValues: { id: tag.id, name: tag.name },
    resolver: zodResolver(tagSchema),
  });

  function handleRenamed(name: string) {
    onClose();
    showSnackbar({ message: t('rename.done', { name }) });
  }

  function submitName({ name }: Tag) {
    const existingTag = otherTags.find(otherTag => isSameTagName(otherTag.name, name));
    if (existingTag) {
      setTargetTag(existingTag);
    } else {
      renameMutation.mutate({ tagId: tag.id, name }, { onSuccess: () => handleRenamed(name) });
    }
  }

  function handleSave() {
    void handleSubmit(submitName)();
  }

  return (
    <>
      <FormSheet
        title={t('rename.title')}
        hasChanges={formState.isDirty}
        isSaving={renameMutation.isPending}
        hasSaveFailed={renameMutation.isError}
        onSave={handleSave}
        onClose={onClose}
      >
        <FormTextField
          control={control}
          name="name"
          label={t('rename.name')}
          prefix="#"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={handleSave}
        />
      </FormSheet>
      {targetTag && (
        <MergeConfirmationSheet
          sourceTag={tag}
          targetTag={targetTag}
          onMerged={onClose}
          onCancel={() => setTargetTag(null)}
        />
      )}
    </>
  );
}
