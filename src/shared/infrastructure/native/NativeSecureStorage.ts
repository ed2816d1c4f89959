import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../../application/ports';

const SERVICE = 'org.kosmark.app.session';
const ACCOUNT = 'session';
const INSTALLATION_MARKER_KEY = 'hasStoredSecret';

/**
 * iOS keeps Keychain items after an uninstall. A marker in `installationStorage`, which an
 * uninstall removes, distinguishes this installation's secret from an earlier one.
 */
export class NativeSecureStorage implements SecureStorage {
  constructor(
    private readonly installationStorage: Pick<KeyValueStorage, 'getItem' | 'setItems'>,
  ) {}

  async getSecret(): Promise<string | null> {
    if ((await this.installationStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await this.removeSecret();
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  }

  async setSecret(secret: string): Promise<void> {
    await setGenericPassword(ACCOUNT, secret, {
      service: SERVICE,
      // Background uploads read the secret while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await this.installationStorage.setItems({ [INSTALLATION_MARKER_KEY]: 'true' });
  }

  async removeSecret(): Promise<void> {
    await resetGenericPassword({ service: SERVICE });
  }
}
