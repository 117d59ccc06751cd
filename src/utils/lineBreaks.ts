/** Replaces the spaces in `phrase` with no-break spaces, so that it wraps as one word. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', '\u00A0');
}

/** Adds a zero-width space after each `@` and `/` in `address`, so that it wraps between its parts. */
export function allowLineBreaks(address: string): string {
  return address.replace(/[@/]/g, '$&\u200B');
}
