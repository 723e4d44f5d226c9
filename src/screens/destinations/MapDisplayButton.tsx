import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { toEventDraft, type EventDetails } from '../../domain/events/eventDraft';
import { useSaveEvent } from '../../hooks/events';
import { useSaveErrorSnackbar } from '../shared/useSaveErrorSnackbar';

export interface MapDisplayButtonProps {
  event: EventDetails;
}

/** Sets `mapDisplay` without opening the Editor. Other occurrences of a series keep their value. */
export function MapDisplayButton({ event }: MapDisplayButtonProps) {
  const { t } = useTranslation('route');
  const showSaveError = useSaveErrorSnackbar();
  const { mutateAsync: saveEvent, isPending } = useSaveEvent();

  function handlePress() {
    const draft = { ...toEventDraft(event), mapDisplay: true };
    saveEvent({ eventId: event.id, draft, scope: 'thisOne' }).catch(showSaveError);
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
