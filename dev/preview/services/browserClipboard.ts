import type { ClipboardService } from '../../../src/services/clipboard/ClipboardService';
import { runWithErrorCode } from '../../../src/services/common/runWithErrorCode';

export const browserClipboard: ClipboardService = {
  copyText: text => runWithErrorCode('DEVICE_FAILURE', () => navigator.clipboard.writeText(text)),
};
