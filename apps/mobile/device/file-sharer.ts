export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSharer {
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the local copies that sharing left behind. */
  clearFiles(): void;
}
