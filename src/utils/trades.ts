import type { Language, Trade } from '../api/types';
import { i18n } from '../locales';

export const TRADES: readonly Trade[] = [
  'mason',
  'helper',
  'carpenter',
  'electrician',
  'plumber',
  'painter',
  'welder',
  'tiler',
  'bar_bender',
  'driver',
  'cleaner',
  'other',
];

/** Returns the name of a worker's trade, in the worker's own words for the trade "other". */
export function formatTrade(
  { trade, tradeOther }: { trade: Trade; tradeOther?: string | null },
  language: Language,
): string {
  return trade === 'other' && tradeOther
    ? tradeOther
    : i18n.t(`trades.${trade}`, { lng: language });
}
