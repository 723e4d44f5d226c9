import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { shortenAddress } from '../../domain/destinations/addresses';
import type { InsightsPeriod } from '../../domain/insights/insights';
import type { Place } from '../../domain/places/place';
import { useFormatter } from '../../i18n';
import { useCountValues } from '../../i18n/useCountValues';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { useIsCompactLayout } from '../../theme';
import { VisitThumbnail } from './VisitThumbnail';

export interface PlaceRowProps {
  place: Place;
  period: InsightsPeriod;
}

/** Opens the events of `place`. It shows the address only to distinguish places with one name. */
export const PlaceRow = memo(function PlaceRow({ place, period }: PlaceRowProps) {
  const { t } = useTranslation(['places', 'destinations']);
  const { formatMonthDayYear } = useFormatter();
  const getCountValues = useCountValues();
  const navigation = useRootNavigation();
  const isCompactLayout = useIsCompactLayout();
  const { key, name } = place;
  const subtitleLines = compact([
    place.isNameAmbiguous &&
      (key.address === null ? t('destinations:noAddress') : shortenAddress(key.address, name)),
    t('lastVisit', { date: formatMonthDayYear(place.lastVisitDate) }),
  ]);
  const visitCountText = t('visitCount', getCountValues(place.visitCount));

  return (
    <Row
      aria-label={[name, visitCountText, ...subtitleLines].join(', ')}
      leading={<VisitThumbnail image={place} />}
      title={name}
      subtitle={subtitleLines.join('\n')}
      subtitlePrefix={isCompactLayout ? visitCountText : undefined}
      trailing={
        !isCompactLayout && (
          <AppText variant="mono" color="textSecondary">
            {visitCountText}
          </AppText>
        )
      }
      hasChevron={!isCompactLayout}
      onPress={() => navigation.navigate('PlaceVisits', { placeKey: key, name, period })}
    />
  );
});
