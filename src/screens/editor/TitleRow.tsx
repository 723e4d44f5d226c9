import { StyleSheet, View } from 'react-native';

import { spacing, useIsCompactLayout } from '../../theme';
import { EventTextField } from './EventTextField';
import { GenreField } from './GenreField';

export interface TitleRowProps {
  autoFocus: boolean;
}

/** The title, with the genre beside it, or below it in a compact layout. */
export function TitleRow({ autoFocus }: TitleRowProps) {
  const styles = useIsCompactLayout() ? compactStyles : regularStyles;
  return (
    <View style={styles.container}>
      <EventTextField
        name="title"
        autoFocus={autoFocus}
        returnKeyType="done"
        style={styles.title}
      />
      <GenreField style={styles.genre} />
    </View>
  );
}

const regularStyles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  genre: { maxWidth: '38%' },
});

const compactStyles = StyleSheet.create({
  container: { alignItems: 'flex-start', gap: spacing.cardGap },
  title: { alignSelf: 'stretch' },
  genre: { maxWidth: '100%' },
});
