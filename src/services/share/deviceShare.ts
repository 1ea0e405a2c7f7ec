import BlobUtil from 'react-native-blob-util';
import Share, { type ShareOptions } from 'react-native-share';
import { runWithErrorCode } from '../common/runWithErrorCode';
import type { ShareService } from './ShareService';

const { fs } = BlobUtil;

async function openShareSheet(content: ShareOptions): Promise<void> {
  await runWithErrorCode('DEVICE_FAILURE', () => Share.open({ ...content, failOnCancel: false }));
}

function getDirectoryPath(): string {
  return `${fs.dirs.CacheDir}/shared-files`;
}

async function deleteDirectory(): Promise<void> {
  if (await fs.exists(getDirectoryPath())) {
    await fs.unlink(getDirectoryPath());
  }
}

// Android's share sheet resolves before the receiving app has read the file, so a shared file stays
// until the next one replaces it. The library's FileProvider serves the cache directory.
async function createEmptyFile(fileName: string): Promise<string> {
  await deleteDirectory();
  await fs.mkdir(getDirectoryPath());
  const path = `${getDirectoryPath()}/${fileName}`;
  await fs.writeFile(path, '', 'utf8');
  return path;
}

export const deviceShare: ShareService = {
  shareText: text => openShareSheet({ message: text }),

  deleteFiles: () => runWithErrorCode('DEVICE_FAILURE', deleteDirectory),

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
