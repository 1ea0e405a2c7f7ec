import type { ShareService } from '../../../src/services/share/ShareService';
import { showToast } from '../../../src/toast/showToast';
import { browserClipboard } from './browserClipboard';

/** Desktop browsers have no dependable share sheet, so the preview copies text and downloads files. */
export const browserShare: ShareService = {
  async shareText(text) {
    await browserClipboard.copyText(text);
    showToast({ tone: 'info', title: 'Copied, ready to share', message: text });
  },

  // A file exists only in memory.
  deleteFiles: () => Promise.resolve(),

  async createFile(fileName, mimeType) {
    let content = new Blob();
    return {
      async appendText(text) {
        content = new Blob([content, text], { type: mimeType });
      },
      async share() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(content);
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
      },
    };
  },
};
