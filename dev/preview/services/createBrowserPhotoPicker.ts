import {
  DomainError,
  findPhotoSizeError,
  MAX_PHOTO_EDGE_PIXELS,
  throwIfError,
} from '@tallystar/domain';
import { runWithErrorCode } from '../../../src/services/common/runWithErrorCode';
import {
  PHOTO_JPEG_QUALITY,
  type PhotoPicker,
} from '../../../src/services/photoPicker/PhotoPicker';

/** Cache Storage keeps the files across a reload, each under the URL `/{fileName}`. */
function openFileCache(): Promise<Cache> {
  return caches.open('pending-photos');
}

function selectImageFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

async function resizeToJpeg(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`No 2D context for width=${width} and height=${height}`);
  }
  // JPEG has no alpha channel, and the encoder turns transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
}

/** Both sources open the browser's file chooser. */
export function createBrowserPhotoPicker(): PhotoPicker {
  const objectUrlsByFileName = new Map<string, string>();

  async function deleteFile(fileName: string): Promise<void> {
    await (await openFileCache()).delete(`/${fileName}`);
    URL.revokeObjectURL(objectUrlsByFileName.get(fileName) ?? '');
    objectUrlsByFileName.delete(fileName);
  }

  return {
    async pickPhoto() {
      const file = await selectImageFile();
      if (!file) {
        return { status: 'cancelled' };
      }
      const jpeg = await runWithErrorCode('PHOTO_INVALID', () => resizeToJpeg(file));
      throwIfError(findPhotoSizeError(jpeg.size));

      const fileName = `${crypto.randomUUID()}.jpg`;
      await (await openFileCache()).put(`/${fileName}`, new Response(jpeg));
      return { status: 'picked', fileName };
    },

    async getFileUri(fileName) {
      const response = await (await openFileCache()).match(`/${fileName}`);
      if (!response) {
        throw new DomainError('PHOTO_MISSING', `fileName=${fileName} is not stored`);
      }
      const jpeg = await response.blob();
      const objectUrl = objectUrlsByFileName.get(fileName) ?? URL.createObjectURL(jpeg);
      objectUrlsByFileName.set(fileName, objectUrl);
      return objectUrl;
    },

    deleteFile,

    async deleteFilesExcept(retainedFileNames) {
      const requests = await (await openFileCache()).keys();
      const fileNames = requests.map(request => new URL(request.url).pathname.slice(1));
      await Promise.all(
        fileNames.filter(name => !retainedFileNames.includes(name)).map(deleteFile),
      );
    },
  };
}
