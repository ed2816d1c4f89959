/** Holds one secret in the Android Keystore or the iOS Keychain. */
export interface SecureStorage {
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}
