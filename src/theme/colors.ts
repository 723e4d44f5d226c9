export type ColorScheme = 'light' | 'dark';

/** What lies on a photo looks the same in both schemes. */
const MEDIA_COLORS = {
  transparent: 'transparent',
  photoScrim: 'rgba(0, 0, 0, 0.6)',
  /** Drawn at `opacity.captionScrim`, because a gradient stop ignores a color's alpha. */
  captionScrim: '#000000',
  onPhoto: '#ffffff',
};

const LIGHT_COLORS = {
  ...MEDIA_COLORS,
  background: '#eef2f0',
  surface: '#ffffff',
  surfaceVariant: '#f4f7f5',
  controlTrack: '#e0e7e3',
  border: '#e2e8e5',
  textPrimary: '#17201c',
  textSecondary: '#4c5751',
  /** Not for use on `controlTrack`, where its contrast is 4.39:1. */
  textTertiary: '#616b66',
  accent: '#0a7d56',
  onAccent: '#ffffff',
  /** The fill of a button on `accent`. */
  accentControl: '#086546',
  accentText: '#096b4a',
  accentContainer: '#d9eee3',
  error: '#b92f27',
  errorContainer: '#fbe7e5',
  warning: '#7d5200',
  warningContainer: '#fdf1d6',
  inverseSurface: '#17201c',
  onInverseSurface: '#eef2f0',
  inverseAccent: '#5fd3a5',
  scrim: 'rgba(12, 20, 16, 0.5)',
  viewerBackground: '#ffffff',
  viewerControl: '#eef2f0',
  mapBackground: '#e5ece5',
  mapGrid: '#d8e1da',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...MEDIA_COLORS,
  background: '#121618',
  surface: '#1c2224',
  surfaceVariant: '#242b2e',
  controlTrack: '#2c3438',
  border: '#2c3438',
  textPrimary: '#eef2f0',
  textSecondary: '#b4bcb8',
  textTertiary: '#98a19c',
  accent: '#45c492',
  onAccent: '#06231a',
  accentControl: '#7fdcb7',
  accentText: '#5fd3a5',
  accentContainer: '#173a2c',
  error: '#ff8f85',
  errorContainer: '#40201e',
  warning: '#f2c56b',
  warningContainer: '#3a2f14',
  inverseSurface: '#eef2f0',
  onInverseSurface: '#17201c',
  inverseAccent: '#096b4a',
  scrim: 'rgba(0, 0, 0, 0.66)',
  viewerBackground: '#000000',
  viewerControl: '#2a2f31',
  mapBackground: '#161d1d',
  mapGrid: '#222b2b',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The hue of a genre or of an icon tile. */
export type Tone = 'violet' | 'blue' | 'amber' | 'rose' | 'teal' | 'green';
export type Tones = Record<Tone, { icon: string; container: string }>;

export const TONES: Record<ColorScheme, Tones> = {
  light: {
    violet: { icon: '#5b3cb8', container: '#ece6fb' },
    blue: { icon: '#1c5ca8', container: '#e0edfb' },
    amber: { icon: '#8a5300', container: '#fbeed6' },
    rose: { icon: '#ad2450', container: '#fbe4ea' },
    teal: { icon: '#0b6672', container: '#d9f0f2' },
    green: { icon: '#096b4a', container: '#d9eee3' },
  },
  dark: {
    violet: { icon: '#c2b0fa', container: '#2e2749' },
    blue: { icon: '#94c2f7', container: '#1b3049' },
    amber: { icon: '#f0c274', container: '#3c2f16' },
    rose: { icon: '#f7a3bc', container: '#42222d' },
    teal: { icon: '#7ed4df', container: '#16363b' },
    green: { icon: '#5fd3a5', container: '#173a2c' },
  },
};
