/** One secret in the device's keychain. It is readable under a locked screen, and never leaves the device. */
export interface SecureStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
