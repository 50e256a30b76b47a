/** The app's permanent files. Paths are relative, because the iOS container directory changes between updates. */
export interface FileStorage {
  /** Creates the parent directories. The file appears complete or not at all. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  hasFile(path: string): Promise<boolean>;
  /** Returns the paths of the files below `directory`, at any depth. A missing directory has none. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns a URI that image views and recognizers can open. */
  getFileUri(path: string): Promise<string>;
  /** Deletes recursively. A missing directory is not an error. */
  deleteDirectory(path: string): Promise<void>;
}
