import type { Language } from '../api/types';
import type { SpeechService } from '../services/types';

const MAX_QUERY_COUNT = 4;
const RETRY_DELAY_MS = 400;

/** Lists the installed voices, retrying while Android's speech engine is still starting. */
export async function listVoiceTags(speech: SpeechService): Promise<string[]> {
  for (let queryCount = 1; ; queryCount += 1) {
    const tags = await speech.listVoiceLanguages();
    if (tags.length > 0 || queryCount === MAX_QUERY_COUNT) return tags;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
}

/** Returns the tag of a voice for language, preferring the Indian one. */
export function findVoiceTag(tags: string[], language: Language): string | undefined {
  const candidates = tags
    .map((tag) => tag.replace('_', '-'))
    .filter((tag) => tag.split('-')[0] === language);
  return candidates.find((tag) => tag === `${language}-IN`) ?? candidates[0];
}
