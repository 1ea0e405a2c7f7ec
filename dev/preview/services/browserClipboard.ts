import type { ClipboardService } from '../../../src/services/clipboard/clipboardService';
import { runWithErrorCode } from '../../../src/services/runWithErrorCode';

export const browserClipboard: ClipboardService = {
  copyText: text => runWithErrorCode('DEVICE_FAILURE', () => navigator.clipboard.writeText(text)),
};
