/** Small secrets that stay on this device. `key` has only letters, digits, ".", "-" and "_". */
export interface SecureStore {
  /** Resolves to null if there is no value. A rejection does not mean that there is no value. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}
