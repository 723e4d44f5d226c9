import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import type { TagUsage } from '../../domain/tags/tag';

export interface TagRowProps {
  tag: TagUsage;
  onPress: (tag: TagUsage) => void;
}

export function TagRow({ tag, onPress }: TagRowProps) {
  const { t } = useTranslation();
  return (
    <Row
      icon="pound"
      title={tag.name}
      value={t('eventCount', { count: tag.eventCount })}
      onPress={() => onPress(tag)}
    />
  );
}
