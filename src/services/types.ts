import type { ComponentType } from 'react';

export interface Position {
  lat: number;
  lng: number;
}

export interface SecureStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface LocationService {
  /** Requests permission and resolves to null on denial. The promise may never settle. */
  getPosition(): Promise<Position | null>;
}

export interface SpeechService {
  /** BCP 47 tags of the installed voices. The first query on Android can be empty. */
  listVoiceLanguages(): Promise<string[]>;
  /** Resolves when the utterance ends or is stopped. */
  speak(text: string, languageTag: string): Promise<void>;
  stop(): Promise<void>;
}

export interface PushToken {
  token: string;
  platform: 'android' | 'ios';
}

export interface PushService {
  /** Shows the system prompt when it can still be shown. Resolves to whether push is allowed. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Resolves to null without permission or without a push provider. */
  getToken(): Promise<PushToken | null>;
  /** Invalidates the token and removes delivered notifications. */
  unregister(): Promise<void>;
  /** Reports the data of each tapped notification, including one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}

export interface JobMapProps {
  position: Position;
}

/** Everything that depends on the device or the deployment. The entry point supplies it. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  sessionStorage: SecureStorage;
  location: LocationService;
  speech: SpeechService;
  push: PushService;
  /** The Play Store's install referrer, a URL-encoded query, or null where there is none. */
  getInstallReferrer(): Promise<string | null>;
  reportCrash(error: Error): void;
  /** Fills its parent. Null when the build has no Maps key. */
  JobMap: ComponentType<JobMapProps> | null;
}
