export interface NamedFile {
  path: string;
  /** What the user or the recipient sees, whatever the path. */
  name: string;
}

/** How .vcf files leave and reach the app. */
export interface Sharing {
  /** Opens the share sheet. False when the user closed it without sharing. */
  shareFile(file: NamedFile, subject: string): Promise<boolean>;
  /** A copy in the cache folder, or undefined when the user cancelled. */
  pickFile(): Promise<NamedFile | undefined>;
  /**
   * Fires when another app opens a file with Tidykin, also for the one that
   * launched it. The promise gives a copy in the cache folder.
   */
  onFileOpened(listener: (file: Promise<NamedFile>) => void): () => void;
}
