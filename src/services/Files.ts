export interface FileInfo {
  name: string;
  path: string;
  sizeBytes: number;
}

/**
 * The app's private folders. Text is UTF-8. A write that finds no room rejects
 * with the problem `diskFull`.
 */
export interface Files {
  /** iOS moves this folder on updates, so stored paths are relative to it. */
  documentsDir: string;
  /** The system may empty this one. */
  cacheDir: string;
  /** Makes its parents too, and accepts a folder that exists. */
  makeDir(path: string): Promise<void>;
  /** The files directly in a folder; none if there is no such folder. */
  list(dir: string): Promise<FileInfo[]>;
  /** Undefined when there is no such file. */
  size(path: string): Promise<number | undefined>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  readText(path: string): Promise<string>;
  /** Shorter than `length` only at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** `to` must not exist yet, here and in `copy`. */
  move(from: string, to: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** A file or a whole folder. Accepts one that is already gone. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}
