import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useSheetHost } from '../components/Sheet';
import { useDependencies } from '../context/ServiceProvider';
import { getNotificationRoute } from './getNotificationRoute';
import type { RootStackParamList } from './routes';

/**
 * Returns the `NavigationContainer` props with which a pressed notification opens its target. That
 * opens above the current screen, so an open form keeps its text. Sheets are drawn above every
 * screen, so those of the covered screen are hidden until it is shown again.
 */
export function useReminderNavigation() {
  const { notifier } = useDependencies();
  const { hideSheets, revealSheets } = useSheetHost();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // The press that launched the app is reported on subscription, so the navigator must be ready.
    if (!isReady) {
      return undefined;
    }
    return notifier.subscribeToPress(target => {
      const route = navigationRef.getCurrentRoute();
      const { name, params } = getNotificationRoute(target);
      if (route?.name === name && isEqual(route.params, params)) {
        return;
      }
      if (route) {
        hideSheets(route.key);
      }
      // A push, because `navigate` would reuse a current screen of that name, with its sheets hidden.
      navigationRef.dispatch(StackActions.push(name, params));
    });
  }, [hideSheets, isReady, navigationRef, notifier]);

  function handleStateChange() {
    const route = navigationRef.getCurrentRoute();
    if (route) {
      revealSheets(route.key);
    }
  }

  return { ref: navigationRef, onReady: () => setIsReady(true), onStateChange: handleStateChange };
}
