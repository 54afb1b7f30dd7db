/** The files that the app leaves in the cache directory: converted photos and shared files. */
export interface TemporaryFiles {
  /** Does nothing if the file at `uri` has been moved or deleted. */
  deleteFile(uri: string): void;
  deleteAll(): void;
}
