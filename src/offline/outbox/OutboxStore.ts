import { StorageError, type ErrorKey } from '../../api/errors';
import { COMMAND_TYPES, type Command } from './commands';

const FORMAT_VERSION = 1;

export interface StoredItem {
  /** Also the request's Idempotency-Key. */
  id: string;
  /** The queue order. It does not depend on the device's clock. */
  sequence: number;
  /** Milliseconds since the epoch. */
  createdAt: number;
  command: Command;
  /** Set when the server rejected the command. The item then stays until it is dismissed. */
  dropCause?: ErrorKey;
}

/** The subset of AsyncStorage that the outbox uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export function getOutboxKeyPrefix(userId: string): string {
  return `outbox/${userId}/`;
}

/** Returns null for a value that is corrupt or that a newer version of the app wrote. */
function parseItem(value: string | null): StoredItem | null {
  try {
    const { version, ...item }: StoredItem & { version: number } = JSON.parse(value ?? '');
    return version === FORMAT_VERSION && COMMAND_TYPES.includes(item.command.type) ? item : null;
  } catch {
    return null;
  }
}

function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}

/** Stores one user's items, each under its own key, so that no write can damage another item. */
export class OutboxStore {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = getOutboxKeyPrefix(userId);
  }

  /** Resolves to the items in queue order. Values that it cannot parse stay in storage. */
  async readItems(): Promise<StoredItem[]> {
    const allKeys = await this.storage.getAllKeys().catch(throwStorageError);
    const keys = allKeys.filter((key) => key.startsWith(this.prefix));
    if (keys.length === 0) return [];
    const entries = await this.storage.multiGet(keys).catch(throwStorageError);
    return entries
      .flatMap(([, value]) => parseItem(value) ?? [])
      .sort((first, second) => first.sequence - second.sequence);
  }

  async writeItem({ id, sequence, createdAt, command, dropCause }: StoredItem): Promise<void> {
    const record = { version: FORMAT_VERSION, id, sequence, createdAt, command, dropCause };
    await this.storage.setItem(this.prefix + id, JSON.stringify(record)).catch(throwStorageError);
  }

  async removeItem(id: string): Promise<void> {
    await this.storage.removeItem(this.prefix + id).catch(throwStorageError);
  }
}
