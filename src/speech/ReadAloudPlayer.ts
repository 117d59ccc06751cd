import type { Language } from '../api/types';
import type { SpeechService } from '../services/types';
import { maskAadhaarNumbers } from '../utils/aadhaar';
import { findVoiceTag, listVoiceTags } from './voices';

export interface SpeechItem {
  /** Identifies the card to highlight and scroll to. */
  id?: string;
  /** Never a one-time code or Aadhaar digits. An empty text is skipped. */
  text: string;
  /** Defaults to the app's language. */
  language?: Language;
}

interface PlayerState {
  isPlaying: boolean;
  spokenId?: string;
}

export type PlaybackOutcome = 'ended' | 'no_voice' | 'failed';

/** Speaks items in order and reports which one is being spoken. */
export class ReadAloudPlayer {
  /** The phone has one speech engine, so starting a player stops the one before. */
  private static current: ReadAloudPlayer | null = null;

  private state: PlayerState = { isPlaying: false };
  private playback: AbortController | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly speech: SpeechService) {}

  getState = (): PlayerState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves when the last item has been spoken or playback is stopped. */
  async play(items: SpeechItem[], language: Language): Promise<PlaybackOutcome> {
    ReadAloudPlayer.current?.stop();
    ReadAloudPlayer.current = this;
    const playback = new AbortController();
    this.playback = playback;
    this.setState({ isPlaying: true });

    const outcome = await this.speakItems(items, language, playback.signal).catch(
      () => 'failed' as const,
    );
    if (playback.signal.aborted) return 'ended';
    this.reset();
    return outcome;
  }

  stop = (): void => {
    if (!this.playback) return;
    this.playback.abort();
    this.reset();
    void this.speech.stop();
  };

  private async speakItems(
    items: SpeechItem[],
    appLanguage: Language,
    signal: AbortSignal,
  ): Promise<PlaybackOutcome> {
    const voiceTags = await listVoiceTags(this.speech);
    if (!findVoiceTag(voiceTags, appLanguage)) return 'no_voice';

    for (const { id, text, language = appLanguage } of items) {
      if (signal.aborted) break;
      const voiceTag = findVoiceTag(voiceTags, language);
      if (!text || !voiceTag) continue;
      this.setState({ isPlaying: true, spokenId: id });
      await this.speech.speak(maskAadhaarNumbers(text), voiceTag);
    }
    return 'ended';
  }

  private reset(): void {
    this.playback = null;
    this.setState({ isPlaying: false });
  }

  private setState(state: PlayerState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
