import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../contexts/LanguageContext';
import type { ReadAloudPlayer, SpeechItem } from '../../speech/ReadAloudPlayer';
import { Button } from './Button';
import { HaloIcon } from './HaloIcon';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ReadAloudButtonProps {
  player: ReadAloudPlayer;
  getSpeech: () => SpeechItem[];
}

export function ReadAloudButton({ player, getSpeech }: ReadAloudButtonProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const isPlaying = useSyncExternalStore(player.subscribe, () => player.getState().isPlaying);
  const [problem, setProblem] = useState<'no_voice' | 'failed' | null>(null);

  async function startReading() {
    const outcome = await player.play(getSpeech(), language);
    if (outcome !== 'ended') setProblem(outcome);
  }

  return (
    <>
      <IconButton
        icon={isPlaying ? 'stop' : 'volume-high-outline'}
        label={t(isPlaying ? 'common.readAloud.stop' : 'common.readAloud.start')}
        active={isPlaying}
        onPress={isPlaying ? player.stop : startReading}
      />
      <Sheet
        visible={problem !== null}
        title={t(
          problem === 'failed' ? 'common.readAloud.failed' : 'common.readAloud.noVoiceTitle',
        )}
        onClose={() => setProblem(null)}
      >
        <HaloIcon icon="volume-mute" />
        <Text tone="secondary">{t('common.readAloud.noVoiceMessage')}</Text>
        <Button label={t('common.ok')} onPress={() => setProblem(null)} />
      </Sheet>
    </>
  );
}
