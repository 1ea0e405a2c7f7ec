import { DomainError } from '@tallystar/domain';
import BlobUtil from 'react-native-blob-util';

/** blob-util takes bare paths: on iOS it does not strip the `file://` scheme. */
export function stripFileScheme(fileUri: string): string {
  return fileUri.replace(/^file:\/\//, '');
}

export async function assertPhotoFileExists(path: string): Promise<void> {
  if (!(await BlobUtil.fs.exists(path))) {
    throw new DomainError('PHOTO_MISSING', `No file exists at path=${path}`);
  }
}
