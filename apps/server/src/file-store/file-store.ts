/** Private storage for signatures and consent PDFs. A key is a relative path with `/` separators. */
export type FileStore = {
  /** Creates or replaces a file. A reader sees the old bytes or the new ones, never a part. */
  writeFile(key: string, bytes: Uint8Array): Promise<void>;
  /** Returns null if there is no such file. */
  readFile(key: string): Promise<Buffer | null>;
  /** Does nothing if there is no such file. */
  deleteFile(key: string): Promise<void>;
};

export function assertFileKey(key: string): void {
  if (!/^[\w-]+(\/[\w-]+)*\.\w+$/.test(key)) {
    throw new Error(`key must be a relative path of letters, digits, "_" and "-" with an extension; received "${key}"`);
  }
}
