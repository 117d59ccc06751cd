import type { Language } from '../api/types';
import { i18n } from '../locales';
import { describeMissingData } from '../utils/errorText';
import type { SpeechItem } from './ReadAloudPlayer';

interface ListScript<Item> {
  /** What the screen is for. */
  intro: string;
  /** The sentences of the empty state. */
  empty: string[];
  describeItem: (item: Item) => SpeechItem[];
  /** The first item to read. Defaults to 0. */
  startIndex?: number;
}

/** Returns the speech for a list in its loading, error, empty or loaded state. */
export function describeList<Item>(
  { items, error }: { items: readonly Item[] | undefined; error: unknown },
  language: Language,
  { intro, empty, describeItem, startIndex }: ListScript<Item>,
): SpeechItem[] {
  const t = i18n.getFixedT(language);
  if (!items) return [{ text: describeMissingData(error, t) }];
  if (items.length === 0) return empty.map((text) => ({ text }));
  return [{ text: intro }, ...items.slice(startIndex).flatMap(describeItem)];
}
