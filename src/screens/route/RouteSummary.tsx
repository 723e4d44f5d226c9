import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenTitle } from '../../components/ScreenTitle';
import { roundDistance } from '../../domain/route/measurements';
import type { ServiceFailure } from '../../domain/ServiceError';
import { useSettings } from '../../hooks/settings';
import type { Route } from '../../interfaces/RoutePlanner';
import { spacing, useIsCompactLayout, useTheme } from '../../theme';
import { useMeasurementText } from './useMeasurementText';

export type RouteFailure = ServiceFailure | 'noRoute' | 'tiles';

export interface RouteSummaryProps {
  /** Undefined while the route is being planned, and after planning has failed. */
  route: Route | undefined;
  stopCount: number;
  failure: RouteFailure | null;
  onRetry: () => void;
}

/** The totals, the progress or the failure. After a tile failure, the totals remain below it. */
export function RouteSummary({ route, stopCount, failure, onRetry }: RouteSummaryProps) {
  const { t } = useTranslation(['route', 'common']);
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { routeUnits } = useSettings();
  const { formatDistance, formatDuration } = useMeasurementText();

  return (
    <View aria-live="polite" style={styles.summary}>
      {failure && (
        <View style={styles.status}>
          <View style={styles.failureText}>
            <AppText role="heading" variant={isCompact ? 'cardTitle' : 'heading'}>
              {t('unavailable')}
            </AppText>
            <AppText variant="caption" color="textTertiary">
              {t(`failure.${failure}`)}
            </AppText>
          </View>
          <Button variant="tonal" size="compact" label={t('common:tryAgain')} onPress={onRetry} />
        </View>
      )}
      {route && (
        <View style={styles.totals}>
          <ScreenTitle title={formatDuration(route.durationS)} />
          <AppText variant="mono" color="textTertiary">
            {formatDistance(roundDistance(route.distanceM, routeUnits))}
            {' · '}
            {t('stopCount', { count: stopCount })}
          </AppText>
        </View>
      )}
      {!route && !failure && (
        <View accessible role="progressbar" aria-label={t('planning')} style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText variant="heading" color="textSecondary">
            {t('planning')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the panel, and so the map, still while the mode changes.
  summary: { justifyContent: 'center', gap: spacing.md, minHeight: spacing.xxl },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.cardGap },
  failureText: { flexGrow: 1, flexBasis: '50%' },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.cardGap,
  },
});
