import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useSheetHost } from '../components/Sheet';
import { useDependencies } from '../context/ServiceProvider';
import type { RootStackParamList } from './routes';

/**
 * Returns the `NavigationContainer` props with which a pressed reminder opens its day. The day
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
    return notifier.subscribeToPress(date => {
      const route = navigationRef.getCurrentRoute();
      if (route) {
        hideSheets(route.key);
      }
      navigationRef.navigate('DaySchedule', { date });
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
