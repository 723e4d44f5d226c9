import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function NoTagMatch() {
  const { t } = useTranslation('tags');
  return <EmptyState icon="magnify" title={t('noMatch.title')} message={t('noMatch.message')} />;
}
