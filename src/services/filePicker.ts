export type PickTextFileResult =
  | {status: 'picked'; name: string; text: string}
  | {status: 'cancelled'}
  | {status: 'too_large'}
  | {status: 'unreadable'};

export interface FilePickerService {
  /** Decodes UTF-8 and never rejects. A file of more than `maxBytes` is not read. */
  pickTextFile(options: {maxBytes: number}): Promise<PickTextFileResult>;
}
