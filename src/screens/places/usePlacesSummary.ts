import { useTranslation } from 'react-i18next';

import { countVisits, type Place } from '../../domain/places/place';
import { useCountValues } from '../../i18n/useCountValues';

/** Returns a function that formats `24 places · 47 visits`. No line breaks after a number. */
export function usePlacesSummary() {
  const { t } = useTranslation('places');
  const getCountValues = useCountValues();
  return (places: readonly Place[]) =>
    [
      t('placeCount', getCountValues(places.length)),
      t('visitCount', getCountValues(countVisits(places))),
    ]
      .map(countText => countText.replace(' ', '\u00a0'))
      .join(' · ');
}
