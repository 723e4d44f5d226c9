import { createContext, useContext, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { COLORS, TONES, type Colors, type ColorScheme, type Tones } from './colors';

/** The tokens that depend on the color scheme. The others are constants of this module's index. */
export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  tones: Tones;
}

export interface ThemeProviderProps {
  appearance: 'system' | ColorScheme;
  children: ReactNode;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: COLORS.light, tones: TONES.light },
  dark: { colorScheme: 'dark', colors: COLORS.dark, tones: TONES.dark },
};

const ThemeContext = createContext(THEMES.light);

/** Supplies the theme for `appearance` and sets the status bar style to match. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
