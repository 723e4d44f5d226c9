import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import type { EventDetails } from '../../domain/events/eventDraft';
import type { RouteBlocker } from '../../domain/route/stops';
import { MapDisplayButton } from './MapDisplayButton';

export interface RouteBlockersProps {
  event: EventDetails;
  blockers: readonly RouteBlocker[];
  style?: StyleProp<ViewStyle>;
}

/** States why a route is unavailable, and offers Map display when nothing else is missing. */
export function RouteBlockers({ event, blockers, style }: RouteBlockersProps) {
  const { t } = useTranslation('route');
  if (blockers.length === 0) {
    return null;
  }
  return (
    <View style={style}>
      {blockers.map(blocker => (
        <AppText key={blocker} variant="caption" color="textTertiary" align="center">
          {t(`blocker.${blocker}`)}
        </AppText>
      ))}
      {blockers.length === 1 && !event.mapDisplay && <MapDisplayButton event={event} />}
    </View>
  );
}
