import type { ShareService } from '../../../src/services/share/ShareService';
import { showToast } from '../../../src/toast/showToast';
import { browserClipboard } from './browserClipboard';

/** Desktop browsers have no dependable share sheet, so the preview copies and shows the text. */
export const browserShare: ShareService = {
  async shareText(text) {
    await browserClipboard.copyText(text);
    showToast({ tone: 'info', title: 'Copied, ready to share', message: text });
  },
};
