import BlobUtil from 'react-native-blob-util';

import { createClientId } from '../createClientId';
import { assertPhotoFileExists } from '../media/localFiles';

const { fs } = BlobUtil;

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

export async function deletePhotoFiles(shouldDelete: (fileName: string) => boolean): Promise<void> {
  const fileNames = (await fs.exists(getDirectoryPath())) ? await fs.ls(getDirectoryPath()) : [];
  await Promise.all(fileNames.filter(shouldDelete).map(name => fs.unlink(getFilePath(name))));
}
