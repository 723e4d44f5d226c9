import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BudgetSummary } from '../../components/BudgetSummary';
import { GenreIcon } from '../../components/GenreIcon';
import { Icon } from '../../components/Icon';
import { PhotoImage } from '../../components/PhotoImage';
import { ProgressBar } from '../../components/ProgressBar';
import { hasBudget, isOverBudget } from '../../domain/budget/costs';
import type { EventSummary } from '../../domain/eventList/eventListing';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import { radius, spacing } from '../../theme';
import type { EventCardText } from './useEventCardText';

export interface EventCardContentProps {
  event: EventSummary;
  text: EventCardText;
}

export function EventCardContent({ event, text }: EventCardContentProps) {
  const getPhotoUri = usePhotoUri();
  const [firstTotal, ...otherTotals] = event.costTotals;
  const hasThumbnail = event.thumbnailUri !== null;
  const countdownBadge = text.countdown !== null && <Badge label={text.countdown} />;

  return (
    <View style={styles.content}>
      <GenreIcon iconKey={event.genreIconKey} size={44} />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
            {event.title}
          </AppText>
          {!hasThumbnail && countdownBadge}
        </View>
        <View style={styles.metadata}>
          <AppText variant="mono" color="textTertiary">
            {text.date}
          </AppText>
          {event.recurrenceId !== null && <Icon name="repeat" size={14} color="textTertiary" />}
          {hasThumbnail && countdownBadge}
          {text.listName !== null && (
            <Badge
              variant="neutral"
              icon={event.list === 'went' ? 'check' : 'star-outline'}
              label={text.listName}
            />
          )}
          {text.tag !== null && <Badge variant="neutral" label={text.tag} />}
        </View>
        {firstTotal && (
          <View style={styles.cost}>
            <BudgetSummary total={firstTotal} otherCurrencyCount={otherTotals.length} />
            {hasBudget(firstTotal) && (
              <ProgressBar
                progress={firstTotal.actualMinor / firstTotal.budgetMinor}
                color={isOverBudget(firstTotal) ? 'error' : 'accent'}
              />
            )}
          </View>
        )}
      </View>
      {event.thumbnailUri !== null && (
        <PhotoImage uri={getPhotoUri(event.thumbnailUri)} style={styles.thumbnail} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  details: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1, paddingVertical: 1 },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    minHeight: 22,
  },
  cost: { gap: spacing.xs, marginTop: spacing.xxs },
  thumbnail: { width: '23%', maxWidth: 96, aspectRatio: 1, borderRadius: radius.tile },
});
