import { zodResolver } from '@hookform/resolvers/zod';
import { noop } from 'es-toolkit';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { tagSchema } from '../../domain/tags/tag';
import { useAddSelectionTag } from '../../hooks/selection';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import { useCountValues } from '../../i18n/useCountValues';
import { TagSuggestions } from '../tags/TagSuggestions';
import { useEditSnackbar } from './useEditSnackbar';

export interface TagSelectionSheetProps {
  eventIds: readonly string[];
  onClose: () => void;
}

const tagFormSchema = tagSchema.pick({ name: true });

export function TagSelectionSheet({ eventIds, onClose }: TagSelectionSheetProps) {
  const { t } = useTranslation('selection');
  const toCountValues = useCountValues();
  const showTagSnackbar = useEditSnackbar('tag');
  const { mutate, isPending, isError } = useAddSelectionTag();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: '' },
    resolver: zodResolver(tagFormSchema),
  });
  const tagText = useWatch({ control, name: 'name' });

  const addTag = useMutateOnce(mutate, (snapshot, { tagName }) => {
    onClose();
    showTagSnackbar(tagName, snapshot);
  });

  function handleSave() {
    void handleSubmit(({ name }) => addTag({ eventIds, tagName: name }))();
  }

  return (
    <FormSheet
      title={t('tag.title', toCountValues(eventIds.length))}
      hasChanges={formState.isDirty && !isPending}
      isSaving={isPending}
      hasSaveFailed={isError}
      saveLabel={t('tag.confirm')}
      onSave={handleSave}
      // Unmounting during the save would skip its snackbar.
      onClose={isPending ? noop : onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('tag.name')}
        prefix="#"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
      <TagSuggestions
        tagText={tagText}
        selectedNames={[]}
        onSelect={tagName => addTag({ eventIds, tagName })}
      />
    </FormSheet>
  );
}
