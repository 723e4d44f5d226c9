import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GenreIcon } from '../../components/GenreIcon';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useToday } from '../../context/TodayProvider';
import { isDated } from '../../domain/events/eventDates';
import type { EventDetails } from '../../domain/events/eventDraft';
import { useFormatter } from '../../i18n';
import { createScheduleText } from '../../i18n/scheduleText';
import { sizes, spacing, useIsCompactLayout } from '../../theme';
import { DateLines } from './DateLines';
import { SomedayLine } from './SomedayLine';
import { TagLinks } from './TagLinks';

export interface EventHeadingProps {
  event: EventDetails;
}

const GENRE_ICON_SIZE = 60;

/** The list, genre and countdown, then the title, date and tags. */
export function EventHeading({ event }: EventHeadingProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isCompact = useIsCompactLayout();
  const { list, genre, title, tagNames, photos } = event;
  const overlineText = compact([
    t(`list.${list}`),
    genre && formatter.formatGenreName(genre),
    list === 'want' && createScheduleText(formatter).formatCountdown(event, today),
  ]).join(' · ');

  return (
    <View style={styles.heading}>
      <View style={styles.indented}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText variant="mono" color="accentText">
              {overlineText}
            </AppText>
            <ScreenTitle variant={isCompact ? 'title' : 'display'} title={title} />
          </View>
          {photos.length === 0 && (
            <GenreIcon
              iconKey={genre?.iconKey ?? null}
              size={isCompact ? sizes.control : GENRE_ICON_SIZE}
            />
          )}
        </View>
        {isDated(event) ? <DateLines event={event} /> : <SomedayLine event={event} />}
      </View>
      {tagNames.length > 0 && <TagLinks event={event} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target of the last line already provides the gap to the next section.
  heading: { marginBottom: -spacing.cardGap },
  indented: { paddingHorizontal: spacing.xs },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm },
});
