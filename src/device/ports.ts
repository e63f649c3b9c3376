import type { Instant } from '../types/common';

export type SqlRow = Record<string, unknown>;

export interface SqlConnection {
  /**
   * Runs one statement. Parameters are strings because the Android driver binds
   * nothing else reliably; the `sql` tag encodes the other types.
   */
  execute(text: string, params?: readonly string[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** A database outside the app's directory. An empty passphrase is plaintext. */
export interface DatabaseFile {
  path: string;
  passphrase: string;
}

/**
 * SQLCipher databases in the app's private directory. Keys are 64 hex digits.
 */
export interface DatabasePort {
  listNames(): Promise<string[]>;
  /** Creates the database if it does not exist. */
  open(name: string, key: string): Promise<SqlConnection>;
  /** Removes a closed database and its side files, if they exist. */
  remove(name: string): Promise<void>;
  /** Renames a closed database and its side files. `newName` must be unused. */
  rename(name: string, newName: string): Promise<void>;
  /**
   * Writes a consistent copy of an open database to `file`. `finalStatements`
   * run while the copy is attached under the schema name `backup`.
   */
  exportToFile(
    source: SqlConnection,
    file: DatabaseFile,
    finalStatements: readonly string[],
  ): Promise<void>;
  /** Resolves to false if `file` cannot be decrypted or is corrupt. */
  checkFileIntegrity(file: DatabaseFile): Promise<boolean>;
  /** Copies `file` into a new database, encrypted with `key`. */
  importFromFile(file: DatabaseFile, name: string, key: string): Promise<void>;
}

export interface KeystorePort {
  /** Resolves to null if there is no key. Rejects if the keystore fails. */
  readKey(): Promise<string | null>;
  writeKey(key: string): Promise<void>;
  removeKey(): Promise<void>;
}

/** Unencrypted storage for small settings. It never holds a record. */
export interface SettingsPort {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

/** Temporary files: exports, backups and copies of picked documents. */
export interface FilePort {
  /** Returns a path that ends in `fileName` and at which no file exists. */
  createTemporaryPath(fileName: string): Promise<string>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Reads at most `byteCount` bytes from the start of the file. */
  readHeader(path: string, byteCount: number): Promise<Uint8Array>;
  getSize(path: string): Promise<number>;
  /** Does nothing if the file does not exist. */
  remove(path: string): Promise<void>;
  clearTemporaryFiles(): Promise<void>;
}

export interface LocalFile {
  path: string;
  name: string;
}

export interface OutgoingFile extends LocalFile {
  mimeType: string;
}

/** The system's file dialogs. Each rejects on failure. */
export interface DocumentPort {
  /** Resolves to a temporary copy, or to null if the user cancels. */
  pickFile(): Promise<LocalFile | null>;
  /** Resolves to false if the user cancels. */
  saveFile(file: OutgoingFile): Promise<boolean>;
  /** Resolves to false if the user cancels. True does not prove delivery. */
  shareFile(file: OutgoingFile): Promise<boolean>;
}

/** The longer side in pixels. */
export const MAX_PHOTO_SIZE = 1024;
export const PHOTO_QUALITY = 0.7;

export type PhotoSource = 'camera' | 'gallery';

export type PhotoResult =
  | { status: 'selected'; dataUri: string }
  | { status: 'cancelled' }
  | { status: 'unavailable' };

export interface PhotoPort {
  /** Asks for permission, then returns a downsized photo without GPS data. */
  selectPhoto(source: PhotoSource): Promise<PhotoResult>;
}

export interface ClockPort {
  getNow(): Instant;
  /**
   * Monotonic milliseconds since the device booted. It pauses in deep sleep.
   */
  getUptimeMs(): number;
}

/**
 * Everything that the app needs from the platform. An entry point supplies it.
 */
export interface Device {
  databases: DatabasePort;
  keystore: KeystorePort;
  settings: SettingsPort;
  files: FilePort;
  documents: DocumentPort;
  photos: PhotoPort;
  clock: ClockPort;
  hideSplashScreen(): Promise<void>;
}
