import type { SpeechItem } from '../../speech/ReadAloudPlayer';
import { useOwnReadAloudPlayer } from '../../speech/useOwnReadAloudPlayer';
import { ReadAloudButton } from './ReadAloudButton';

/** A read-aloud button with its own player, which stops when the sheet closes. */
export function SheetReadAloudButton({ getSpeech }: { getSpeech: () => SpeechItem[] }) {
  return <ReadAloudButton player={useOwnReadAloudPlayer()} getSpeech={getSpeech} />;
}
