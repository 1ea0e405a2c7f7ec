import { DomainError } from '../common';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PIXELS = 2048;

export const PHOTO_SIZES = ['thumbnail', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Written last by an upload, so its presence proves that the photo is stored. */
export interface ProofPhoto {
  /** Equal to `storageKey`. */
  id: string;
  groupId: string;
  userId: string;
  enrollmentId: string;
  /** Null for the task-level photo. */
  subtaskId: string | null;
  storageKey: string;
  uploadedAt: number;
  /** Set by `submitEnrollment`. Submitted proof is never overwritten or deleted on request. */
  isSubmitted: boolean;
}

export function findPhotoSizeError(byteCount: number): DomainError | null {
  return byteCount > MAX_PHOTO_BYTES
    ? new DomainError('PHOTO_TOO_LARGE', `byteCount=${byteCount} exceeds ${MAX_PHOTO_BYTES}`)
    : null;
}
