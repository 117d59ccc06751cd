import { ReadAloudContext } from '../../speech/ReadAloudContext';
import type { SpeechItem } from '../../speech/ReadAloudPlayer';
import { useOwnReadAloudPlayer } from '../../speech/useOwnReadAloudPlayer';
import { ReadAloudButton } from './ReadAloudButton';
import { Sheet, type SheetProps } from './Sheet';

interface SpokenSheetProps extends Omit<SheetProps, 'headerRight'> {
  getSpeech: () => SpeechItem[];
}

/** A Sheet with a read-aloud button. Reading stops when it closes. */
export function SpokenSheet(props: SpokenSheetProps) {
  return props.visible ? <OpenSpokenSheet {...props} /> : null;
}

function OpenSpokenSheet({ getSpeech, ...props }: SpokenSheetProps) {
  const player = useOwnReadAloudPlayer();
  return (
    <ReadAloudContext value={player}>
      <Sheet {...props} headerRight={<ReadAloudButton player={player} getSpeech={getSpeech} />} />
    </ReadAloudContext>
  );
}
