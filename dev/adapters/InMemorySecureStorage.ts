import type { SecureStorage } from '../../src/shared/application/ports';
import { RecordTable } from './RecordTable';

const SECRET_KEY = 'secret';

export class InMemorySecureStorage extends RecordTable<string> implements SecureStorage {
  async getSecret(): Promise<string | null> {
    return this.readRecords().get(SECRET_KEY) ?? null;
  }

  setSecret(secret: string): Promise<void> {
    return this.writeRecords([[SECRET_KEY, secret]]);
  }

  removeSecret(): Promise<void> {
    return this.removeRecords([SECRET_KEY]);
  }
}
