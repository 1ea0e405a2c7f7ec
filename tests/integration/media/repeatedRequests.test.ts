import { transcodePhoto } from '../../../functions/src/media/transcodePhoto';
import { createJpeg, createNoiseJpeg } from './support/images';
import { deletePhoto, getPhoto, putPhoto } from './support/mediaServer';
import {
  buildChatKey,
  countPhotoDocuments,
  createGroupWithMember,
  runDuringNextUpload,
  storePhoto,
} from './support/photoScenarios';

let group;
let storageKey;

beforeEach(async () => {
  group = await createGroupWithMember();
  storageKey = buildChatKey(group);
});

it('accepts a repeated upload and stores it once', async () => {
  const body = await createJpeg();
  await putPhoto(group.userId, storageKey, body);

  expect(await putPhoto(group.userId, storageKey, body)).toBe('OK');
  expect(await countPhotoDocuments(group)).toMatchObject({ photos: 1, photoChunks: 1 });
});

it('accepts an upload whose repetition commits first', async () => {
  const body = await createJpeg();
  runDuringNextUpload(() => putPhoto(group.userId, storageKey, body));

  expect(await putPhoto(group.userId, storageKey, body)).toBe('OK');
});

it('rejects a different photo under a stored key', async () => {
  await putPhoto(group.userId, storageKey, await createJpeg(40, 30));

  expect(await putPhoto(group.userId, storageKey, await createJpeg(99, 99))).toBe(
    'REQUEST_ID_REUSED',
  );
});

it('keeps every chunk of the first commit when two uploads of one key overlap', async () => {
  const [slowBody, fastBody] = await Promise.all([createNoiseJpeg(1), createNoiseJpeg(2)]);
  runDuringNextUpload(() => putPhoto(group.userId, storageKey, fastBody));

  await putPhoto(group.userId, storageKey, slowBody);

  const { bytes } = await getPhoto(group.userId, storageKey);
  expect(bytes.equals((await transcodePhoto(fastBody)).full)).toBe(true);
});

it('accepts a repeated deletion', async () => {
  await storePhoto(storageKey);
  await deletePhoto(group.userId, storageKey);

  expect(await deletePhoto(group.userId, storageKey)).toBe('OK');
});
