import { useMutation } from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';
import { findEventLocation } from '../../database/repositories/eventListRepository';
import type { EventFilter } from '../../domain/eventListing';

/** Finds the page of an event on demand. It changes no data, so nothing is invalidated. */
export function useEventLocator(filter: EventFilter) {
  const { database } = useServiceContext();
  return useMutation({
    mutationFn: (eventId: string) => findEventLocation(database, filter, eventId),
  });
}
