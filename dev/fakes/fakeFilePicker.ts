import type {FilePickerService} from '@/services';

export interface PickableFile {
  name: string;
  content: string | Uint8Array;
}

/** Resolves to `null` when the user cancels. */
export type ChooseFile = () => Promise<PickableFile | null>;

export function createFakeFilePicker(
  chooseFile: ChooseFile,
): FilePickerService {
  return {
    async pickTextFile({maxBytes}) {
      const file = await chooseFile();
      if (!file) {
        return {status: 'cancelled'};
      }
      const bytes =
        typeof file.content === 'string'
          ? new TextEncoder().encode(file.content)
          : file.content;
      if (bytes.length > maxBytes) {
        return {status: 'too_large'};
      }
      // The phone's decoder also keeps a byte order mark.
      const decoder = new TextDecoder('utf-8', {
        ignoreBOM: true,
      });
      return {status: 'picked', name: file.name, text: decoder.decode(bytes)};
    },
  };
}
