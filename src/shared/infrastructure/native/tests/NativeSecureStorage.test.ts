import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { NativeSecureStorage } from '../NativeSecureStorage';

jest.mock('react-native-keychain', () => {
  let credentials: { password: string } | false = false;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: jest.fn(async () => credentials),
    setGenericPassword: jest.fn(async (_username, password) => (credentials = { password })),
    resetGenericPassword: async () => (credentials = false),
  };
});

/** Every installation has its own storage and the same Keychain. */
function createInstallation() {
  const values: Record<string, string> = {};
  return new NativeSecureStorage({
    getItem: async key => values[key] ?? null,
    async setItems(valuesByKey) {
      Object.assign(values, valuesByKey);
    },
  });
}

describe('NativeSecureStorage', () => {
  let storage: NativeSecureStorage;

  beforeEach(async () => {
    storage = createInstallation();
    await storage.setSecret('refresh-token');
  });

  test('getSecret resolves the stored secret', async () => {
    expect(await storage.getSecret()).toBe('refresh-token');
  });

  test('getSecret resolves null after removeSecret', async () => {
    await storage.removeSecret();
    expect(await storage.getSecret()).toBeNull();
  });

  test('getSecret discards the secret of an earlier installation', async () => {
    expect(await createInstallation().getSecret()).toBeNull();
    expect(await getGenericPassword()).toBe(false);
  });

  test('getSecret rejects when the Keychain fails', async () => {
    jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Keystore is unavailable'));
    await expect(storage.getSecret()).rejects.toThrow('Keystore is unavailable');
  });

  test('setSecret makes the secret readable on this device while it is locked', () => {
    expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });
});
