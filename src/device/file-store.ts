export interface FileReader {
  /** Returns fewer than `byteLength` bytes only at the end of the file. */
  read(byteLength: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Locations are `file://` URIs, percent-encoded, without a trailing slash. Writes need an existing parent directory. */
export interface FileStore {
  /** Persistent, and excluded from the system's backups. Its URI can change between launches. */
  documentDirectory: string;
  /** The system may empty it at any time. */
  cacheDirectory: string;
  /** Creates missing parents. Does nothing when the directory exists. */
  createDirectory(uri: string): Promise<void>;
  /** Returns entry names, or an empty array when the directory is missing. */
  listDirectory(uri: string): Promise<string[]>;
  /** Recursive. Does nothing when the directory is missing. */
  deleteDirectory(uri: string): Promise<void>;
  /** Resolves to null when the file is missing. */
  getFileSize(uri: string): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  openReader(uri: string): Promise<FileReader>;
  /** Creates the file. */
  openWriter(uri: string): Promise<FileWriter>;
  /** Flushes the file and its directory entry to storage. */
  syncFile(uri: string): Promise<void>;
  /** Rejects when `destinationUri` exists. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Rejects when `destinationUri` exists. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(uri: string): Promise<void>;
  /** Returns the SHA-256 in lower-case hex, without loading the file into memory. */
  hashFile(uri: string): Promise<string>;
  getAvailableByteLength(): Promise<number>;
  /** Returns a URI from which an `Image` component can load the file. */
  resolveImageUri(uri: string): Promise<string>;
}
