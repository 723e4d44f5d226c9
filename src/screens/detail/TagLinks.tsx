import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import type { EventDetails } from '../../domain/events/eventDraft';
import { useTagOrdinals } from '../../hooks/places';
import { useTagsByName } from '../../hooks/tags';
import { useCountValues } from '../../i18n/useCountValues';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';

export interface TagLinksProps {
  event: EventDetails;
}

/** Each tag opens its events of both lists on Home. */
export function TagLinks({ event }: TagLinksProps) {
  const { t } = useTranslation('places');
  const getCountValues = useCountValues();
  const navigation = useRootNavigation();
  const { data: tags } = useTagsByName(event.tagNames);
  const { data: ordinals } = useTagOrdinals(event);

  function formatLabel(name: string): string {
    const ordinal = ordinals?.find(entry => entry.tagName === name)?.ordinal ?? 0;
    return ordinal > 1
      ? `#${name} · ${t('time', { ...getCountValues(ordinal), ordinal: true })}`
      : `#${name}`;
  }

  function openTag(name: string) {
    const tagId = tags?.find(tag => tag.name === name)?.id;
    if (tagId !== undefined) {
      navigation.popTo('Home', { request: { kind: 'filterByTag', tagId, isAllLists: true } });
    }
  }

  return (
    <View style={styles.tags}>
      {event.tagNames.map(name => (
        <Chip key={name} label={formatLabel(name)} isMultiline onPress={() => openTag(name)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingBottom: 6 },
});
