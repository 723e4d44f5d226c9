import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { DestinationFields } from '../../domain/destinations/destination';
import { useDestinationSuggestions } from '../../hooks/destinations';
import { useLocationText } from './useLocationText';

export interface SuggestionListProps {
  text: string;
  onSelect: (suggestion: DestinationFields) => void;
}

/** Saved destinations that match `text`. It reads only the database, never the network. */
export function SuggestionList({ text, onSelect }: SuggestionListProps) {
  const { t } = useTranslation('destinations');
  const getLocationText = useLocationText();
  const { data: suggestions = [] } = useDestinationSuggestions(text);
  if (suggestions.length === 0) {
    return null;
  }

  return (
    <Section label={t('editor.suggestions')}>
      <RowGroup>
        {suggestions.map(suggestion => (
          <Row
            key={JSON.stringify([suggestion.name, suggestion.address])}
            icon="history"
            title={suggestion.name}
            subtitle={getLocationText(suggestion, suggestion.name)}
            trailing={<Icon name="arrow-top-left" color="textTertiary" />}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
