import BlobUtil from 'react-native-blob-util';
import Share, { type ShareOptions } from 'react-native-share';
import { runWithErrorCode } from '../common/runWithErrorCode';
import type { ShareService } from './ShareService';

const { fs } = BlobUtil;

async function openShareSheet(content: ShareOptions): Promise<void> {
  await runWithErrorCode('DEVICE_FAILURE', () => Share.open({ ...content, failOnCancel: false }));
}

// Android's share sheet resolves before the receiving app has read the file, so a shared file stays
// until the next one replaces it. The library's FileProvider serves the cache directory.
async function createEmptyFile(fileName: string): Promise<string> {
  const directoryPath = `${fs.dirs.CacheDir}/shared-files`;
  if (await fs.exists(directoryPath)) {
    await fs.unlink(directoryPath);
  }
  await fs.mkdir(directoryPath);
  const path = `${directoryPath}/${fileName}`;
  await fs.writeFile(path, '', 'utf8');
  return path;
}

export const deviceShare: ShareService = {
  shareText: text => openShareSheet({ message: text }),

  async createFile(fileName, mimeType) {
    const path = await runWithErrorCode('DEVICE_FAILURE', () => createEmptyFile(fileName));
    return {
      async appendText(text) {
        await runWithErrorCode('DEVICE_FAILURE', () => fs.appendFile(path, text, 'utf8'));
      },
      share: () => openShareSheet({ url: encodeURI(`file://${path}`), type: mimeType }),
    };
  },
};
