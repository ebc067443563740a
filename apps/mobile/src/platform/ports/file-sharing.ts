export type SharedFile = { uri: string; mimeType: string; title: string };

/** Generated files, which live in one subdirectory of the cache directory, and the share sheet. */
export interface FileSharing {
  /** Writes a generated file and returns its URI. */
  writeFile(fileName: string, content: string | Uint8Array): Promise<string>;
  /** Moves a temporary file, such as a printed PDF, among the generated files and returns its new URI. */
  moveFile(temporaryUri: string, fileName: string): Promise<string>;
  share(file: SharedFile): Promise<void>;
  deleteGeneratedFiles(): Promise<void>;
}
