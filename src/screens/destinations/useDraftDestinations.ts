import { useWatch } from 'react-hook-form';

import type { Destination } from '../../domain/destinations/destination';
import { useEventForm } from '../shared/useEventForm';

/** The destinations in the Event Editor's form. Two screens edit them, so `useFieldArray` cannot. */
export function useDraftDestinations() {
  const { control, setValue } = useEventForm();
  const destinations = useWatch({ control, name: 'destinations' });

  function setDestinations(nextDestinations: Destination[]) {
    setValue('destinations', nextDestinations, { shouldDirty: true });
  }

  function omitDestination(destinationId: string): Destination[] {
    return destinations.filter(({ id }) => id !== destinationId);
  }

  /** Replaces the destination that has the same id, or appends a new one. */
  function upsertDestination(destination: Destination) {
    const index = destinations.findIndex(({ id }) => id === destination.id);
    moveDestination(destination, index === -1 ? destinations.length : index);
  }

  function moveDestination(destination: Destination, targetIndex: number) {
    const nextDestinations = omitDestination(destination.id);
    nextDestinations.splice(targetIndex, 0, destination);
    setDestinations(nextDestinations);
  }

  function removeDestination(destinationId: string) {
    setDestinations(omitDestination(destinationId));
  }

  return { destinations, upsertDestination, moveDestination, removeDestination };
}
