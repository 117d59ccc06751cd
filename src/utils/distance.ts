import type { Language } from '../api/types';
import { i18n } from '../locales';

const MIN_DISTANCE_KM = 0.1;

/** Formats distanceKm with one decimal below 10 km and none above: 1.2 km, 24 km. */
export function formatDistance(distanceKm: number, language: Language): string {
  const rounded = Math.max(Math.round(distanceKm * 10) / 10, MIN_DISTANCE_KM);
  const distance = rounded.toFixed(rounded < 10 ? 1 : 0);
  return i18n.t('common.kilometres', { distance, lng: language });
}
