interface TextFile {
  name: string;
  type: 'csv' | 'json';
  content: string;
}

export interface FileSharer {
  /** Offers `file` through the system's share sheet. */
  shareFile(file: TextFile): Promise<void>;
}
