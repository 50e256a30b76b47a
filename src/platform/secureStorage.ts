/** Secrets that stay on this device and out of its backups. */
export interface SecureStorage {
  /** Resolves with null if the secret is missing, or belongs to an earlier installation or another device. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
