import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_GENRE_ICON_KEY } from '../../domain/genres';
import { createId } from '../../domain/ids';
import { GenreFormSheet, type GenreFormSheetProps } from './GenreFormSheet';

export interface NewGenreSheetProps extends Pick<GenreFormSheetProps, 'onSaved' | 'onClose'> {
  initialName: string;
}

export function NewGenreSheet({ initialName, ...sheetProps }: NewGenreSheetProps) {
  const { t } = useTranslation('genres');
  const [id] = useState(createId);
  return (
    <GenreFormSheet
      {...sheetProps}
      title={t('form.newTitle')}
      initialDraft={{ id, name: initialName.trim(), iconKey: DEFAULT_GENRE_ICON_KEY }}
    />
  );
}
