/** Small values that the system encrypts, and that never leave this device. */
export interface SecureStore {
  /** `key` consists of letters, digits, `.`, `-` and `_`. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
