import Clipboard from '@react-native-clipboard/clipboard';

import type {ClipboardService} from '@/services';

export const clipboard: ClipboardService = {
  getText: () => Clipboard.getString(),
  setText: text => Clipboard.setString(text),
};
