import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useMaintenance } from '../hooks/useMaintenance';
import { CatchUpSheet } from '../screens/recurrence/CatchUpSheet';
import { useTheme } from '../theme';
import { RootNavigator } from './RootNavigator';
import { useReminderNavigation } from './useReminderNavigation';

/** The navigation container, and the background work that lasts as long as it does. */
export function AppNavigation() {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );
  const containerProps = useReminderNavigation();

  const { overdueSeriesCount } = useMaintenance();

  return (
    <NavigationContainer {...containerProps} theme={navigationTheme}>
      <RootNavigator />
      {overdueSeriesCount > 0 && <CatchUpSheet overdueSeriesCount={overdueSeriesCount} />}
    </NavigationContainer>
  );
}
