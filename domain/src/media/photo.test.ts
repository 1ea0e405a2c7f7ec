import { findPhotoSizeError } from './photo';

it('accepts a photo of exactly 5 MB', () => {
  expect(findPhotoSizeError(5 * 1024 * 1024)).toBeNull();
});

it('rejects a photo one byte over 5 MB', () => {
  expect(findPhotoSizeError(5 * 1024 * 1024 + 1)?.code).toBe('PHOTO_TOO_LARGE');
});
