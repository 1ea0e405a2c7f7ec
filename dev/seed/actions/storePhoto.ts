import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { buildStorageKey } from '@tallystar/domain';
import sharp from 'sharp';
import { uploadPhoto } from '../../../functions/src/media/uploadPhoto';
import type { Actor } from './actor';

export type PhotoName = 'bedroom' | 'counters' | 'floor' | 'seedlings';

type PhotoTarget = { kind: 'chat' } | { kind: 'proof'; taskId: string; subtaskId: string };

/** Renders a drawing of `../photos` as a JPEG, uploads it and resolves to its storage key. */
export async function storePhoto(
  { backend: { database }, groupId, userId, now }: Actor,
  photoName: PhotoName,
  target: PhotoTarget,
): Promise<string> {
  const jpeg = await sharp(path.join(__dirname, `../photos/${photoName}.svg`))
    .jpeg({ quality: 95 })
    .toBuffer();
  const keyFields = { ...target, groupId, userId, photoId: randomUUID() };
  const storageKey = buildStorageKey(keyFields);
  await uploadPhoto({ database, userId, authenticatedAt: now, storageKey, keyFields, now }, jpeg);
  return storageKey;
}
