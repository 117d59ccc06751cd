import { colors } from './colors';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  page: 16,
} as const;

export const radius = {
  small: 8,
  button: 12,
  input: 14,
  card: 16,
  highlight: 20,
  sheet: 24,
  full: 999,
} as const;

export const borderWidths = { thin: 1, thick: 2 } as const;

export const sizes = {
  touchTarget: 48,
  primaryButton: 54,
  chip: 40,
  listRow: 56,
  badge: 20,
  progressBar: 4,
  icon: { xs: 14, sm: 16, md: 20, lg: 24, xl: 32, xxl: 40 },
  tile: { sm: 44, md: 52, lg: 64, xl: 96 },
} as const;

export const shadows = {
  card: '0 2px 6px rgba(15, 23, 42, 0.05)',
  floating: '0 6px 20px rgba(15, 23, 42, 0.25)',
  selected: `0 0 0 1.5px ${colors.primary}`,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4, scrim: 0.45 } as const;
