export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screenMargin: 18,
  cardGap: 10,
  cardPadding: 14,
} as const;

export const radius = {
  tile: 14,
  input: 16,
  addButton: 20,
  card: 22,
  sheet: 30,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  button: 50,
  addButton: 56,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 6px rgba(12, 20, 16, 0.06)',
  searchField: '0 6px 18px rgba(12, 20, 16, 0.06)',
  floating: '0 10px 26px rgba(12, 20, 16, 0.25)',
} as const;

export const motion = {
  pressMs: 120,
  controlMs: 160,
  entranceMs: 220,
  pressScale: 0.98,
} as const;

export const opacity = {
  pressed: 0.85,
  disabled: 0.4,
  captionScrim: 0.55,
} as const;
