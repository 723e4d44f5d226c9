import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { EventDetails } from '../../domain/events/eventDraft';
import { listRouteBlockers } from '../../domain/route/stops';
import { useVisitOrdinals } from '../../hooks/places';
import { useCountValues } from '../../i18n/useCountValues';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';
import { DestinationRow } from './DestinationRow';
import { OpenInMapsButton } from './OpenInMapsButton';
import { RouteBlockers } from './RouteBlockers';

export interface DestinationsCardProps {
  event: EventDetails;
}

/** The destinations section of Event Detail. It renders nothing for an event that has none. */
export function DestinationsCard({ event }: DestinationsCardProps) {
  const { t } = useTranslation(['destinations', 'route', 'places']);
  const navigation = useRootNavigation();
  const getCountValues = useCountValues();
  const { data: ordinals } = useVisitOrdinals(event);
  if (event.destinations.length === 0) {
    return null;
  }
  const blockers = listRouteBlockers(event);

  function formatVisitOrdinal(destinationId: string): string | undefined {
    const ordinal = ordinals?.find(entry => entry.destinationId === destinationId)?.ordinal ?? 0;
    return ordinal > 1
      ? t('places:visit', { ...getCountValues(ordinal), ordinal: true })
      : undefined;
  }

  return (
    <Section label={t('title')}>
      <RowGroup>
        {event.destinations.map((destination, index) => (
          <DestinationRow
            key={destination.id}
            destination={destination}
            index={index}
            subtitlePrefix={formatVisitOrdinal(destination.id)}
            actions={<OpenInMapsButton destination={destination} />}
          />
        ))}
        <View style={styles.footer}>
          <Button
            variant="tonal"
            icon="map-marker-path"
            label={t('route:show')}
            isDisabled={blockers.length > 0}
            onPress={() => navigation.navigate('RouteMap', { eventId: event.id })}
          />
          <RouteBlockers event={event} blockers={blockers} />
        </View>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.cardPadding },
});
