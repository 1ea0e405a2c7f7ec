import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createClientId } from '../common/createClientId';
import { assertPhotoFileExists } from '../media/localFiles';

const { fs } = BlobUtil;

type FileNameFilter = (fileName: string) => boolean;

function getDirectoryPath(): string {
  return `${fs.dirs.DocumentDir}/pending-photos`;
}

function getFilePath(fileName: string): string {
  return `${getDirectoryPath()}/${fileName}`;
}

/** Copies `sourcePath` to a directory that the system never purges, and returns the file name. */
export async function storePhotoFile(sourcePath: string): Promise<string> {
  if (!(await fs.exists(getDirectoryPath()))) {
    await fs.mkdir(getDirectoryPath());
  }
  const fileName = `${createClientId()}.jpg`;
  // Android's picker writes to external storage, and fs.mv cannot cross file systems.
  await fs.cp(sourcePath, getFilePath(fileName));
  return fileName;
}

export async function getPhotoFileUri(fileName: string): Promise<string> {
  await assertPhotoFileExists(getFilePath(fileName));
  return `file://${getFilePath(fileName)}`;
}

async function deleteFiles(
  directoryPath: string,
  shouldDelete: FileNameFilter = () => true,
): Promise<void> {
  const fileNames = (await fs.exists(directoryPath)) ? await fs.ls(directoryPath) : [];
  await Promise.all(
    fileNames.filter(shouldDelete).map(name => fs.unlink(`${directoryPath}/${name}`)),
  );
}

export function deletePhotoFiles(shouldDelete: FileNameFilter): Promise<void> {
  return deleteFiles(getDirectoryPath(), shouldDelete);
}

/**
 * Android's picker leaves full-size originals, with their GPS tags, in the app's own directories:
 * captures in PictureDir, and library photos in the internal or the external cache.
 */
export async function deletePickerOriginals(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  await deleteFiles(fs.dirs.PictureDir);
  await deleteFiles(`${fs.dirs.CacheDir}/react-native-image-crop-picker`);
  await deleteFiles(`${await BlobUtil.android.getSDCardApplicationDir()}/cache/temp`);
}
