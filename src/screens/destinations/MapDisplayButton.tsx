import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useSnackbar } from '../../components/Snackbar';
import { toEventDraft, type EventDetails } from '../../domain/events/eventDraft';
import { useSaveEvent } from '../../hooks/events';

export interface MapDisplayButtonProps {
  event: EventDetails;
}

/** Sets `mapDisplay` without opening the Editor. Other occurrences of a series keep their value. */
export function MapDisplayButton({ event }: MapDisplayButtonProps) {
  const { t } = useTranslation(['route', 'common']);
  const { showSnackbar } = useSnackbar();
  const { mutate, isPending } = useSaveEvent();

  function handlePress() {
    mutate(
      { eventId: event.id, draft: { ...toEventDraft(event), mapDisplay: true }, scope: 'thisOne' },
      { onError: () => showSnackbar({ message: t('common:error.save') }) },
    );
  }

  return (
    <Button
      variant="text"
      size="compact"
      label={t('turnOnMapDisplay')}
      isLoading={isPending}
      onPress={handlePress}
    />
  );
}
