/** A call also resolves when the user dismisses the sheet. */
export interface ShareSheet {
  /** `path` must be inside the cache directory. Its file name is what the recipient sees. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
