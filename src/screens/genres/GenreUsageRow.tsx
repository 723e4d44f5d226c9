import { useTranslation } from 'react-i18next';

import { GenreIcon } from '../../components/GenreIcon';
import { Row } from '../../components/Row';
import type { GenreUsage } from '../../domain/genres/genre';
import { useFormatter } from '../../i18n';

export interface GenreUsageRowProps {
  genre: GenreUsage;
  /** Never called for a built-in genre. */
  onEdit: () => void;
}

export function GenreUsageRow({ genre, onEdit }: GenreUsageRowProps) {
  const { t } = useTranslation();
  const name = useFormatter().formatGenreName(genre);
  const usageText = t('eventCount', { count: genre.eventCount });
  return (
    <Row
      accessible
      aria-label={`${name}, ${usageText}`}
      leading={<GenreIcon iconKey={genre.iconKey} />}
      title={name}
      value={usageText}
      onPress={genre.builtIn ? undefined : onEdit}
    />
  );
}
