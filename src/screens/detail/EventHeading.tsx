import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ScreenTitle } from '../../components/ScreenTitle';
import type { EventDetails } from '../../domain/events/eventDraft';
import { useFormatter } from '../../i18n';
import { getGenreAppearance, spacing, useTheme } from '../../theme';

export interface EventHeadingProps {
  event: EventDetails;
}

/** The genre, the title and the tags. */
export function EventHeading({ event: { genre, title, tagNames } }: EventHeadingProps) {
  const { colors } = useTheme();
  const { formatGenreName } = useFormatter();
  return (
    <View style={styles.heading}>
      {genre && (
        <View style={styles.genre}>
          <Icon name={getGenreAppearance(genre.iconKey).icon} size={16} color="accentText" />
          <AppText variant="mono" color="accentText" style={styles.genreName}>
            {formatGenreName(genre)}
          </AppText>
        </View>
      )}
      <ScreenTitle variant="display" title={title} />
      {tagNames.length > 0 && (
        <View style={styles.tags}>
          {tagNames.map(name => (
            <Badge
              key={name}
              variant="neutral"
              label={`#${name}`}
              style={[styles.tag, { backgroundColor: colors.surface }]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  genre: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  genreName: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: { paddingHorizontal: spacing.md, paddingVertical: 6 },
});
