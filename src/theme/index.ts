export type { ColorName, Colors, ColorScheme, Tone } from './colors';
export { getGenreAppearance } from './genreAppearance';
export { motion, opacity, radius, shadows, sizes, spacing } from './metrics';
export { ThemeProvider, useTheme, type Theme, type ThemeProviderProps } from './ThemeProvider';
export { fonts, MAX_FONT_SCALE, typography, type TextVariant } from './typography';
export { useFontScale } from './useFontScale';
export { useIsCompactLayout } from './useIsCompactLayout';
export { useTransitionStyle } from './useTransitionStyle';
