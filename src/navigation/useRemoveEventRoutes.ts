import { CommonActions } from '@react-navigation/native';
import { dropRightWhile } from 'es-toolkit';

import type { EventRecord } from '../domain/events/event';
import { useRootNavigation } from './useTypedNavigation';

export function isEventRoute({ params }: { params?: object }, eventId: string | null): boolean {
  return params !== undefined && 'eventId' in params && params.eventId === eventId;
}

/** Returns a function that removes every screen of a deleted event from the root stack. */
export function useRemoveEventRoutes(): (event: Pick<EventRecord, 'id' | 'tripId'>) => void {
  const navigation = useRootNavigation();

  return ({ id, tripId }) => {
    const state = navigation.getState();
    const otherRoutes = state.routes.filter(route => !isEventRoute(route, id));
    // Unless it shows the event's trip, a Detail directly below shows an occurrence or an activity,
    // which may have been deleted too.
    const routes = dropRightWhile(
      otherRoutes,
      route => route.name === 'EventDetail' && !isEventRoute(route, tripId),
    );
    navigation.dispatch({
      ...CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
      target: state.key,
    });
  };
}
