import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export interface NoGenreMatchProps {
  searchText: string;
  onCreate: () => void;
}

export function NoGenreMatch({ searchText, onCreate }: NoGenreMatchProps) {
  const { t } = useTranslation('genres');
  const label = t('noMatch.create', { name: searchText.trim() });
  return (
    <EmptyState
      icon="shape-plus-outline"
      tone="violet"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ icon: 'plus', label, onPress: onCreate }}
    />
  );
}
