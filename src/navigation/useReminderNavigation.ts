import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDependencies } from '../context/ServiceProvider';
import type { RootStackParamList } from './routes';

/**
 * Returns the `NavigationContainer` props with which a pressed reminder opens its day. The day
 * opens above the current screen, so an open form keeps its text.
 */
export function useReminderNavigation() {
  const { notifier } = useDependencies();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // The press that launched the app is reported on subscription, so the navigator must be ready.
    if (!isReady) {
      return undefined;
    }
    return notifier.subscribeToPress(date => navigationRef.navigate('DaySchedule', { date }));
  }, [isReady, navigationRef, notifier]);

  return { ref: navigationRef, onReady: () => setIsReady(true) };
}
