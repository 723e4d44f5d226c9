import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { suggestTags } from '../../domain/tags/suggestTags';
import { useTags } from '../../hooks/tags';
import { spacing } from '../../theme';

export interface TagSuggestionsProps {
  tagText: string;
  selectedNames: readonly string[];
  onSelect: (name: string) => void;
}

/** One row of existing tags, which fits between the tag input and the keyboard. */
export function TagSuggestions({ tagText, selectedNames, onSelect }: TagSuggestionsProps) {
  const { t } = useTranslation('editor');
  const { data: tags = [] } = useTags();
  const knownNames = tags.map(tag => tag.name);
  const suggestedNames = suggestTags(knownNames, selectedNames, tagText);

  if (suggestedNames.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {suggestedNames.map(name => (
        <Chip
          key={name}
          size="compact"
          label={`#${name}`}
          aria-label={t('tags.add', { name })}
          trailingIcon="plus"
          onPress={() => onSelect(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.screenMargin },
  content: { gap: 6, paddingHorizontal: spacing.screenMargin },
});
