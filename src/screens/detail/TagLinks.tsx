import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useTagsByName } from '../../hooks/tags';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';

export interface TagLinksProps {
  tagNames: readonly string[];
}

/** Each tag opens its events of both lists on Home. */
export function TagLinks({ tagNames }: TagLinksProps) {
  const navigation = useRootNavigation();
  const { data: tags } = useTagsByName(tagNames);

  function openTag(name: string) {
    const tagId = tags?.find(tag => tag.name === name)?.id;
    if (tagId !== undefined) {
      navigation.popTo('Home', { request: { kind: 'filterByTag', tagId, isAllLists: true } });
    }
  }

  return (
    <View style={styles.tags}>
      {tagNames.map(name => (
        <Chip key={name} label={`#${name}`} onPress={() => openTag(name)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingBottom: 6 },
});
