import {
  DomainError,
  findPhotoSizeError,
  MAX_PHOTO_EDGE_PIXELS,
  throwIfError,
} from '@tallystar/domain';
import BlobUtil from 'react-native-blob-util';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import { runWithErrorCode } from '../common/runWithErrorCode';
import type { ErrorReporter } from '../errorReporter/ErrorReporter';
import { reportFailures } from '../errorReporter/reportFailures';
import { stripFileScheme } from '../media/localFiles';
import {
  deletePhotoFiles,
  deletePickerOriginals,
  getPhotoFileUri,
  storePhotoFile,
} from './photoFiles';
import {
  PHOTO_JPEG_QUALITY,
  type PhotoPicker,
  type PhotoSource,
  type PickPhotoResult,
} from './PhotoPicker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  compressImageMaxWidth: MAX_PHOTO_EDGE_PIXELS,
  compressImageMaxHeight: MAX_PHOTO_EDGE_PIXELS,
  // Android ignores forceJpg; a quality below 1 is what makes it encode every format as JPEG.
  compressImageQuality: PHOTO_JPEG_QUALITY,
  forceJpg: true,
} as const;

async function movePickedFile(
  { path, size }: Image,
  errorReporter: ErrorReporter,
): Promise<string> {
  const temporaryPath = stripFileScheme(path);
  try {
    throwIfError(findPhotoSizeError(size));
    return await storePhotoFile(temporaryPath);
  } finally {
    // A failed cleanup must not discard the photo that the user has just taken.
    await reportFailures(errorReporter, 'deletePickerOutput', [BlobUtil.fs.unlink(temporaryPath)]);
  }
}

function handlePickerError(error: { code?: string }): PickPhotoResult {
  switch (error.code) {
    case 'E_PICKER_CANCELLED':
      return { status: 'cancelled' };
    case 'E_NO_CAMERA_PERMISSION':
    case 'E_NO_LIBRARY_PERMISSION':
      return { status: 'permissionDenied' };
    case 'E_NO_IMAGE_DATA_FOUND':
      throw new DomainError('PHOTO_INVALID', 'The picker could not decode the selected file');
    default:
      throw error;
  }
}

async function pickPhoto(
  source: PhotoSource,
  errorReporter: ErrorReporter,
): Promise<PickPhotoResult> {
  const image = await (source === 'camera'
    ? ImagePicker.openCamera(PICKER_OPTIONS)
    : ImagePicker.openPicker(PICKER_OPTIONS));
  return { status: 'picked', fileName: await movePickedFile(image, errorReporter) };
}

export function createDevicePhotoPicker(errorReporter: ErrorReporter): PhotoPicker {
  async function deleteOriginals(): Promise<void> {
    await reportFailures(errorReporter, 'deletePickerOriginals', [deletePickerOriginals()]);
  }

  return {
    pickPhoto: source =>
      runWithErrorCode('DEVICE_FAILURE', () =>
        pickPhoto(source, errorReporter).catch(handlePickerError).finally(deleteOriginals),
      ),
    getFileUri: fileName => runWithErrorCode('DEVICE_FAILURE', () => getPhotoFileUri(fileName)),
    deleteFile: fileName =>
      runWithErrorCode('DEVICE_FAILURE', () => deletePhotoFiles(name => name === fileName)),
    deleteFilesExcept: retainedFileNames =>
      runWithErrorCode('DEVICE_FAILURE', () =>
        deletePhotoFiles(name => !retainedFileNames.includes(name)).finally(deleteOriginals),
      ),
  };
}
