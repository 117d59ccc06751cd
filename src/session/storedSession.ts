import type { SecureStorage } from '../services/types';

export interface Session {
  userId: string;
  token: string;
  hasProfile: boolean;
}

/** Resolves to null when `storage` is empty, corrupt or unreadable, as after a backup restore. */
export async function readSession(storage: SecureStorage): Promise<Session | null> {
  try {
    const { userId, token, hasProfile }: Partial<Session> = JSON.parse(
      (await storage.read()) ?? '{}',
    );
    return userId && token ? { userId, token, hasProfile: hasProfile === true } : null;
  } catch {
    return null;
  }
}

/** Never rejects: on a phone with a broken keystore the session lasts until the app exits. */
export async function writeSession(storage: SecureStorage, session: Session): Promise<void> {
  await storage.write(JSON.stringify(session)).catch(() => undefined);
}
