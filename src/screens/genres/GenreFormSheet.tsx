import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, type FormSheetProps } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useSnackbar } from '../../components/Snackbar';
import { createGenreFormSchema, type GenreDraft } from '../../domain/genres/genre';
import { useGenres, useSaveGenre } from '../../hooks/genres';
import { useFormatter } from '../../i18n';
import { GenreIconField } from './GenreIconField';

export interface GenreFormSheetProps extends Pick<
  FormSheetProps,
  'title' | 'secondaryAction' | 'onClose'
> {
  /** Read once, on mount. */
  initialDraft: GenreDraft;
  /** Called after `onClose`. */
  onSaved?: (genreId: string) => void;
}

export function GenreFormSheet({ initialDraft, onSaved, ...sheetProps }: GenreFormSheetProps) {
  const { t } = useTranslation('genres');
  const { formatGenreName } = useFormatter();
  const { showSnackbar } = useSnackbar();
  const { data: genres = [] } = useGenres();
  const saveMutation = useSaveGenre();
  const savedName = genres.find(genre => genre.id === initialDraft.id)?.name;
  const { control, formState, handleSubmit } = useForm<GenreDraft>({
    defaultValues: initialDraft,
    resolver: zodResolver(createGenreFormSchema(genres.map(formatGenreName), savedName)),
  });

  function handleSaved({ id, name }: GenreDraft) {
    sheetProps.onClose();
    showSnackbar({ message: t('form.saved', { name }) });
    onSaved?.(id);
  }

  function handleSave() {
    void handleSubmit(draft =>
      saveMutation.mutate(draft, { onSuccess: () => handleSaved(draft) }),
    )();
  }

  return (
    <FormSheet
      {...sheetProps}
      hasChanges={formState.isDirty}
      isSaving={saveMutation.isPending}
      hasSaveFailed={saveMutation.isError}
      onSave={handleSave}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        returnKeyType="done"
      />
      <GenreIconField control={control} />
    </FormSheet>
  );
}
