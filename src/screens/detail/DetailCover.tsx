import { StyleSheet, View } from 'react-native';

import type { EventDetails } from '../../domain/events/eventDraft';
import { radius, spacing, useTheme } from '../../theme';
import { CoverPager } from './CoverPager';

export interface DetailCoverProps {
  /** Has at least one photo. */
  event: EventDetails;
}

export function DetailCover({ event }: DetailCoverProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.cover, { backgroundColor: colors.controlTrack }]}>
      {/* An edit that removes or reorders photos returns the pager to the cover photo. */}
      <CoverPager key={event.photos.map(photo => photo.id).join()} event={event} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.cardPadding,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
});
