import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker from 'react-native-image-crop-picker';
import { createDevicePhotoPicker } from './createDevicePhotoPicker';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));

// As on a phone, these reject a file:// URI, an existing directory and a missing file.
jest.mock('react-native-blob-util', () => {
  const { existsSync, promises } = require('node:fs');
  const { copyFile, mkdir, readdir, unlink } = promises;
  return {
    fs: {
      exists: async path => existsSync(path),
      cp: copyFile,
      ls: readdir,
      mkdir,
      unlink,
    },
  };
});

const devicePhotoPicker = createDevicePhotoPicker({ reportError: jest.fn() });

let documentDirectory;
let pictureDirectory;
let cacheDirectory;
let temporaryPath;

beforeEach(() => {
  jest.resetAllMocks();
  documentDirectory = mkdtempSync(`${tmpdir()}/tallystar-documents-`);
  pictureDirectory = mkdtempSync(`${tmpdir()}/tallystar-pictures-`);
  temporaryPath = `${pictureDirectory}/picker-output.jpg`;
  cacheDirectory = mkdtempSync(`${tmpdir()}/tallystar-cache-`);
  BlobUtil.fs.dirs = {
    DocumentDir: documentDirectory,
    PictureDir: pictureDirectory,
    CacheDir: `${cacheDirectory}/internal`,
  };
  BlobUtil.android = { getSDCardApplicationDir: async () => `${cacheDirectory}/external` };
  jest.replaceProperty(Platform, 'OS', 'android');
});

afterEach(() => {
  rmSync(documentDirectory, { recursive: true });
  rmSync(pictureDirectory, { recursive: true });
  rmSync(cacheDirectory, { recursive: true });
});

function pickPhoto({ source = 'library', scheme = '', size = 1000 } = {}) {
  writeFileSync(temporaryPath, 'JPEG bytes');
  ImagePicker.openCamera.mockResolvedValue({ path: scheme + temporaryPath, size });
  ImagePicker.openPicker.mockResolvedValue({ path: scheme + temporaryPath, size });
  return devicePhotoPicker.pickPhoto(source);
}

/** Returns the copy's path. */
function writeCachedCopy(directory = 'internal/react-native-image-crop-picker') {
  const copyPath = `${cacheDirectory}/${directory}/original.png`;
  mkdirSync(`${cacheDirectory}/${directory}`, { recursive: true });
  writeFileSync(copyPath, 'Original bytes');
  return copyPath;
}

function failPicker(code) {
  ImagePicker.openCamera.mockRejectedValue(Object.assign(new Error(code), { code }));
}

it.each([
  ['camera', 'openCamera'],
  ['library', 'openPicker'],
])('asks the %s for a JPEG within 2,048 px', async (source, methodName) => {
  await pickPhoto({ source });

  expect(ImagePicker[methodName]).toHaveBeenCalledWith({
    mediaType: 'photo',
    compressImageMaxWidth: 2048,
    compressImageMaxHeight: 2048,
    compressImageQuality: 0.8,
    forceJpg: true,
  });
});

it.each([
  ["iOS's bare path", ''],
  ["Android's file URI", 'file://'],
])('moves the photo at %s into the document directory', async (_description, scheme) => {
  const { fileName } = await pickPhoto({ scheme });

  expect(readFileSync(`${documentDirectory}/pending-photos/${fileName}`, 'utf8')).toBe(
    'JPEG bytes',
  );
  expect(existsSync(temporaryPath)).toBe(false);
});

it("deletes the full-size original that Android's camera leaves", async () => {
  writeFileSync(`${pictureDirectory}/image-5f2c.jpg`, 'Original bytes');

  await pickPhoto({ source: 'camera' });

  expect(readdirSync(pictureDirectory)).toEqual([]);
});

it.each(['internal/react-native-image-crop-picker', 'external/cache/temp'])(
  'deletes the copy of a library photo that Android leaves in %s',
  async directory => {
    const copyPath = writeCachedCopy(directory);

    await pickPhoto();

    expect(existsSync(copyPath)).toBe(false);
  },
);

it('deletes the copy of a file that the picker could not decode', async () => {
  const copyPath = writeCachedCopy();
  ImagePicker.openPicker.mockRejectedValue({ code: 'E_NO_IMAGE_DATA_FOUND' });

  await expect(devicePhotoPicker.pickPhoto('library')).rejects.toThrow();

  expect(existsSync(copyPath)).toBe(false);
});

it("deletes the copies of earlier picks together with a session's files", async () => {
  const copyPath = writeCachedCopy();

  await devicePhotoPicker.deleteFilesExcept([]);

  expect(existsSync(copyPath)).toBe(false);
});

it('rejects a photo over 5 MB with PHOTO_TOO_LARGE', async () => {
  await expect(pickPhoto({ size: 6_000_000 })).rejects.toHaveProperty('code', 'PHOTO_TOO_LARGE');
});

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'permissionDenied'],
  ['E_NO_LIBRARY_PERMISSION', 'permissionDenied'],
])('resolves %s as %s', async (pickerCode, expectedStatus) => {
  failPicker(pickerCode);

  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: expectedStatus });
});

it.each([
  ['E_NO_IMAGE_DATA_FOUND', 'PHOTO_INVALID'],
  ['E_CAMERA_IS_NOT_AVAILABLE', 'DEVICE_FAILURE'],
])('rejects %s as %s', async (pickerCode, expectedCode) => {
  failPicker(pickerCode);

  await expect(devicePhotoPicker.pickPhoto('camera')).rejects.toHaveProperty('code', expectedCode);
});

it('resolves a file name to a URI in the document directory', async () => {
  const { fileName } = await pickPhoto();

  expect(await devicePhotoPicker.getFileUri(fileName)).toBe(
    `file://${documentDirectory}/pending-photos/${fileName}`,
  );
});

it('reports a deleted file as PHOTO_MISSING', async () => {
  const { fileName } = await pickPhoto();

  await devicePhotoPicker.deleteFile(fileName);

  await expect(devicePhotoPicker.getFileUri(fileName)).rejects.toHaveProperty(
    'code',
    'PHOTO_MISSING',
  );
});

it('accepts the deletion of a file that does not exist', async () => {
  await expect(devicePhotoPicker.deleteFile('unknown.jpg')).resolves.toBeUndefined();
});

it('deletes every file except the retained ones', async () => {
  const { fileName: retainedFileName } = await pickPhoto();
  await pickPhoto();

  await devicePhotoPicker.deleteFilesExcept([retainedFileName]);

  expect(readdirSync(`${documentDirectory}/pending-photos`)).toEqual([retainedFileName]);
});
