// The file store for recitation audio. Every path is relative to the store's root and uses "/" as the separator.
export interface DirectoryInfo {
  fileNames: string[];
  byteCount: number;
}

export interface Files {
  /** False in a browser, where the store is always empty and cannot be written. */
  readonly isSupported: boolean;
  hasFile(path: string): Promise<boolean>;
  /** Returns a URI that the player can load. */
  getFileUri(path: string): string;
  /** Creates the parent directory if needed. A failed write can leave a partial file at `path`. */
  writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Overwrites any file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Reports a missing directory as empty. */
  getDirectoryInfo(path: string): Promise<DirectoryInfo>;
  /** Deletes recursively. Does nothing if `path` does not exist. */
  deleteDirectory(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
