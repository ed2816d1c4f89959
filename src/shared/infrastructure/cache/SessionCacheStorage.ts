import { noop } from 'es-toolkit/function';
import { mapKeys } from 'es-toolkit/object';
import type { KeyValueStorage } from '../../application/ports';
import type { Session } from '../session/Session';

/** Increment when a cached record changes shape. Older entries are then dropped and fetched again. */
const CACHE_FORMAT_VERSION = 1;
const UUID_PATTERN = /[0-9a-f-]{36}/g;

function getKeyPrefix(session: Session): string {
  return `${CACHE_FORMAT_VERSION}:${session.id}:`;
}

/** Removes the cached values of every session but `currentSession`. */
export async function removeStaleCacheEntries(
  storage: KeyValueStorage,
  currentSession: Session | null,
): Promise<void> {
  const keys = await storage.getKeys();
  await storage.removeItems(
    keys.filter(key => !currentSession || !key.startsWith(getKeyPrefix(currentSession))),
  );
}

/** The part of the cache storage that belongs to one session. */
export class SessionCacheStorage {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly session: Session,
  ) {
    this.prefix = getKeyPrefix(session);
  }

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(this.prefix + key);
  }

  async getKeys(): Promise<string[]> {
    const keys = await this.storage.getKeys();
    return keys
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }

  async getValues(keys: string[]): Promise<string[]> {
    return Object.values(await this.storage.getItems(keys.map(key => this.prefix + key)));
  }

  /** Never rejects: on a full disk the app keeps working from memory and the server. */
  async setItems(valuesByKey: Record<string, string>): Promise<void> {
    if (!this.session.signal.aborted) {
      await this.storage
        .setItems(mapKeys(valuesByKey, (_value, key) => this.prefix + key))
        .catch(noop);
    }
  }

  removeItems(keys: string[]): Promise<void> {
    return this.storage.removeItems(keys.map(key => this.prefix + key));
  }

  /** Every key that holds data of a project contains its id. */
  async removeProjectItems(projectIds: string[]): Promise<void> {
    const removedIds = new Set(projectIds);
    const keys = await this.getKeys();
    await this.removeItems(
      keys.filter(key => key.match(UUID_PATTERN)?.some(id => removedIds.has(id))),
    );
  }
}
