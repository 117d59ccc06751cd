/** Replaces the spaces in `phrase` with no-break spaces, so that it wraps as one word. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', '\u00A0');
}
