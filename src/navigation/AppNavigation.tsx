import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo } from 'react';

import { useMaintenance } from '../hooks/useMaintenance';
import { CatchUpSheet } from '../screens/recurrence/CatchUpSheet';
import { useTheme } from '../theme';
import { RootNavigator } from './RootNavigator';
import { useReminderNavigation } from './useReminderNavigation';

export interface AppNavigationProps {
  initialState: InitialState;
}

/** The navigation container, and the background work that lasts as long as it does. */
export function AppNavigation({ initialState }: AppNavigationProps) {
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
    <NavigationContainer {...containerProps} initialState={initialState} theme={navigationTheme}>
      <RootNavigator />
      {overdueSeriesCount > 0 && <CatchUpSheet overdueSeriesCount={overdueSeriesCount} />}
    </NavigationContainer>
  );
}
