/** Every path is absolute and is not a URI. */
export interface FileSystem {
  /** Persistent, and excluded from cloud backups. iOS moves it on update: store relative paths. */
  documentDirectory: string;
  /** The system may clear it. The share sheet can read only from here. */
  cacheDirectory: string;
  /** Creates the missing parents too. */
  createDirectory(path: string): Promise<void>;
  /** Returns null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** Returns the SHA-256 in lower-case hex, without loading the file into memory. */
  hashFile(path: string): Promise<string>;
  /** Works on a file that is still being written. */
  readRange(path: string, offsetBytes: number, sizeBytes: number): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  writeFile(path: string, content: string, encoding: 'utf8' | 'base64'): Promise<void>;
  /** Replaces `destinationPath` if it exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces `destinationPath` if it exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}
