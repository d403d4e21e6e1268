import {
  CachesDirectoryPath,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import type {FileSharingService} from '@/services';

/** iOS drops a share sheet that opens while the app's own sheet is closing. */
const IOS_PRESENTATION_DELAY_MS = 200;

export function createFileSharing(): FileSharingService {
  // The share library's Android FileProvider serves only the cache directory.
  const directory = `${CachesDirectoryPath}/exports`;
  // A receiving app can read a file after the sheet closes, so files are removed
  // at the next start. The removal rejects when there is no directory.
  const cleanup = unlink(directory).catch(() => {});

  return {
    async shareFile({name, mimeType, content}) {
      const path = `${directory}/${name}`;
      await cleanup;
      await mkdir(directory);
      if (typeof content === 'string') {
        await writeFile(path, content, 'utf8');
      } else {
        await writeFile(path, fromByteArray(content), 'base64');
      }
      if (Platform.OS === 'ios') {
        await new Promise(resolve =>
          setTimeout(resolve, IOS_PRESENTATION_DELAY_MS),
        );
      }
      const {success} = await Share.open({
        url: `file://${encodeURI(directory)}/${encodeURIComponent(name)}`,
        type: mimeType,
        failOnCancel: false,
      });
      return success ? 'shared' : 'cancelled';
    },
  };
}
