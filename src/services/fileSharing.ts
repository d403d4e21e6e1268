export interface SharedFile {
  /** File name with its extension and without a directory. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export type ShareOutcome = 'shared' | 'cancelled';

export interface FileSharingService {
  /** Opens the system share sheet. Rejects when the file cannot be written. */
  shareFile(file: SharedFile): Promise<ShareOutcome>;
}
