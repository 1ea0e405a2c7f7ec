export const PHOTO_JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

export type PickPhotoResult =
  { status: 'picked'; fileName: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

/**
 * Picks photos and keeps them as JPEG files that survive a restart. Persist only `fileName`,
 * because iOS moves the app's directories on an update.
 */
export interface PhotoPicker {
  /** Rejects with PHOTO_TOO_LARGE, PHOTO_INVALID or DEVICE_FAILURE. */
  pickPhoto(source: PhotoSource): Promise<PickPhotoResult>;
  /** For `MediaStore.upload` and expo-image. Rejects with PHOTO_MISSING for a deleted file. */
  getFileUri(fileName: string): Promise<string>;
  /** Succeeds for a file that is already deleted. */
  deleteFile(fileName: string): Promise<void>;
  /** Also deletes the copies that the system's picker has left behind. */
  deleteFilesExcept(retainedFileNames: string[]): Promise<void>;
}
