import { InMemorySecureStorage } from '../../../../dev/adapters/InMemorySecureStorage';
import { SessionManager } from '../session/SessionManager';

const USER = {
  id: '6f1c0a52-3d0e-4c56-9a53-0b6f6a1d7c01',
  name: 'Anil Patil',
  email: 'anil.patil@test.example',
  role: 'field',
  active: true,
  hasTemporaryPassword: false,
  createdAt: '2027-01-08T04:00:00.000Z',
};

describe('SessionManager', () => {
  test('leaves no token when the user signs out during a write to the secure storage', async () => {
    const secureStorage = new InMemorySecureStorage();
    await secureStorage.setSecret(JSON.stringify({ id: 'id', user: USER, refreshToken: 'token' }));
    const sessionManager = new SessionManager({ sendRequest: async () => ({}) }, secureStorage);
    await sessionManager.restoreSession();
    // As on Android, where a removal does not wait for the encryption of an earlier write.
    const setSecret = secureStorage.setSecret.bind(secureStorage);
    secureStorage.setSecret = secret => new Promise(setImmediate).then(() => setSecret(secret));
    const { session } = sessionManager.store.getState();

    await Promise.all([
      sessionManager.updateUser(session, { ...USER, name: 'Anil R. Patil' }),
      sessionManager.signOut(),
    ]);

    expect(await secureStorage.getSecret()).toBeNull();
  });
});
