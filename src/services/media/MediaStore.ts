import type { PhotoSize } from '@tallystar/domain';

/** The `source` prop of expo-image. */
interface PhotoUrl {
  uri: string;
  headers: Record<string, string>;
  cacheKey: string;
}

/** Rejects only with a `DomainError`. A call that fails with a transient error may be repeated. */
export interface MediaStore {
  /** Rejects with PHOTO_MISSING when no file exists at `localUri`. */
  upload(localUri: string, storageKey: string, signal?: AbortSignal): Promise<void>;
  /**
   * Always resolves. Without a fresh ID token the result loads only a cached image, so call it
   * again before retrying an image that failed to load.
   */
  getUrl(storageKey: string, size: PhotoSize): Promise<PhotoUrl>;
  /** Succeeds for a key that is not stored. Rejects with PROOF_LOCKED for submitted proof. */
  delete(storageKey: string): Promise<void>;
  /** Removes every downloaded image from the device. */
  clearCache(): Promise<void>;
}
