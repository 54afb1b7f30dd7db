interface TextFile {
  name: string;
  type: 'csv' | 'json';
  content: string;
}

export interface FileSharer {
  /** Offers `file` through the system's share sheet. */
  shareFile(file: TextFile): Promise<void>;
  /** Removes the copies that sharing left on the device. */
  deleteSharedFiles(): void;
}
