import { useTranslation } from 'react-i18next';

import { roundDuration, type Distance } from '../../domain/route/measurements';
import { useFormatter } from '../../i18n';

export function useMeasurementText() {
  const { t } = useTranslation('route');
  const { formatNumber } = useFormatter();

  function formatDistance({ value, unit }: Distance): string {
    return t(`distance.${unit}`, { value: formatNumber(value, Number.isInteger(value) ? 0 : 1) });
  }

  function formatDuration(durationS: number): string {
    const { hours, minutes } = roundDuration(durationS);
    if (hours === 0) {
      return t('duration.minutes', { minutes });
    }
    const values = { hours: formatNumber(hours), minutes };
    return t(minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes', values);
  }

  return { formatDistance, formatDuration };
}
