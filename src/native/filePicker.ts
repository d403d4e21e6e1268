import {readFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';

import type {FilePickerService, PickTextFileResult} from '@/services';

const LOCAL_COPY_NAME = 'picked.txt';

/** Accepts every type, because providers disagree on the MIME type of a CSV file. */
async function pickAndRead(maxBytes: number): Promise<PickTextFileResult> {
  const [{uri, name, size}] = await pick();
  if (size !== null && size > maxBytes) {
    return {status: 'too_large'};
  }
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: LOCAL_COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    return {status: 'unreadable'};
  }

  const path = decodeURIComponent(copy.localUri);
  try {
    // A provider may report no size, or a wrong one.
    if ((await stat(path)).size > maxBytes) {
      return {status: 'too_large'};
    }
    const text = await readFile(path, 'utf8');
    return {status: 'picked', name: name ?? LOCAL_COPY_NAME, text};
  } finally {
    await unlink(path);
  }
}

export const filePicker: FilePickerService = {
  async pickTextFile({maxBytes}) {
    try {
      return await pickAndRead(maxBytes);
    } catch (error) {
      const isCancelled =
        isErrorWithCode(error) &&
        (error.code === errorCodes.OPERATION_CANCELED ||
          error.code === errorCodes.IN_PROGRESS);
      return {status: isCancelled ? 'cancelled' : 'unreadable'};
    }
  },
};
