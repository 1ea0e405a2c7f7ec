import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from './ClipboardService';

export const deviceClipboard: ClipboardService = {
  copyText: async text => Clipboard.setString(text),
};
