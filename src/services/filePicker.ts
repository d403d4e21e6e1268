export type PickTextFileResult =
  | {status: 'picked'; name: string; text: string}
  | {status: 'cancelled'}
  | {status: 'too_large'}
  /** The file could not be read, or is not valid UTF-8. */
  | {status: 'unreadable'};

export interface FilePickerService {
  /** Never rejects. A file of more than `maxBytes` is not read. */
  pickTextFile(options: {maxBytes: number}): Promise<PickTextFileResult>;
}
