import type { Trade } from '../api/types';

export const colors = {
  page: '#F4F7FC',
  surface: '#FFFFFF',
  surfaceMuted: '#EBF0F8',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  control: '#64748B',
  primary: '#0D1B3D',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#CBD5E1',
  accent: '#FBB117',
  accentTint: '#FFE9B0',
  accentHalo: 'rgba(251, 177, 23, 0.22)',
  text: '#0F172A',
  textSecondary: '#334155',
  textMuted: '#475569',
  link: '#1D4ED8',
  badge: '#DC2626',
  highlightBorder: '#BFDBFE',
  switchTrack: '#9FDDB5',
  scrim: '#0F172A',
  transparent: 'transparent',
} as const;

export const tones = {
  waiting: { background: '#FEF3C7', text: '#92400E' },
  shortlisted: { background: '#CCFBF1', text: '#0F766E' },
  info: { background: '#DBEAFE', text: '#1E40AF' },
  success: { background: '#DCFCE7', text: '#166534' },
  error: { background: '#FEE2E2', text: '#991B1B' },
  closed: { background: '#F1F5F9', text: '#475569' },
  neutral: { background: colors.surfaceMuted, text: colors.text },
  orange: { background: '#FFEDD5', text: '#9A3412' },
  pink: { background: '#FCE7F3', text: '#9D174D' },
  indigo: { background: '#E0E7FF', text: '#3730A3' },
} as const;

export type Tone = keyof typeof tones;

export const tradeTints: Record<Trade, string> = {
  mason: '#FFEDD5',
  helper: '#DCFCE7',
  carpenter: '#FEF3C7',
  electrician: '#FEF9C3',
  plumber: '#DBEAFE',
  painter: '#FCE7F3',
  welder: '#E2E8F0',
  tiler: '#CCFBF1',
  bar_bender: '#F5EBDD',
  driver: '#E0E7FF',
  cleaner: '#E0F2FE',
  other: '#FEE2E2',
};

/** The colours that text and icons can take. */
export const foregrounds = {
  default: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  inverse: colors.onPrimary,
  inverseMuted: colors.onPrimaryMuted,
  accent: colors.accent,
  link: colors.link,
  waiting: tones.waiting.text,
  shortlisted: tones.shortlisted.text,
  info: tones.info.text,
  success: tones.success.text,
  error: tones.error.text,
  closed: tones.closed.text,
  neutral: tones.neutral.text,
  orange: tones.orange.text,
  pink: tones.pink.text,
  indigo: tones.indigo.text,
} as const;

export type Foreground = keyof typeof foregrounds;
