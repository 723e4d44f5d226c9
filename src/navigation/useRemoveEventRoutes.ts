import { CommonActions } from '@react-navigation/native';
import { dropRightWhile } from 'es-toolkit';

import { useRootNavigation } from './useTypedNavigation';

/** Returns a function that removes every screen of a deleted event from the root stack. */
export function useRemoveEventRoutes(): (eventId: string) => void {
  const navigation = useRootNavigation();

  return eventId => {
    const state = navigation.getState();
    const otherRoutes = state.routes.filter(
      ({ params }) => !(params && 'eventId' in params && params.eventId === eventId),
    );
    // A Detail directly below shows another occurrence, which "All future" may have deleted too.
    const routes = dropRightWhile(otherRoutes, route => route.name === 'EventDetail');
    navigation.dispatch({
      ...CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
      target: state.key,
    });
  };
}
