import type { Trade } from '../../api/types';

export const trades = {
  mason: 'Mason',
  helper: 'Helper',
  carpenter: 'Carpenter',
  electrician: 'Electrician',
  plumber: 'Plumber',
  painter: 'Painter',
  welder: 'Welder',
  tiler: 'Tiler',
  bar_bender: 'Bar bender',
  driver: 'Driver',
  cleaner: 'Cleaner',
  other: 'Other',
} as const satisfies Record<Trade, string>;
