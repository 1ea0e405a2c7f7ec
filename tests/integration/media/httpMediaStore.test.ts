import { sendFetchRequest } from '../../../dev/preview/services/sendFetchRequest';
import { createHttpMediaStore } from '../../../src/services/media/createHttpMediaStore';
import { createJpeg, readMetadata } from './support/images';
import { createIdToken, getBaseUrl, getPhoto } from './support/mediaServer';
import { buildChatKey, createGroupWithMember, storePhoto } from './support/photoScenarios';

jest.mock('expo-image', () => ({}));

let group;

beforeAll(async () => {
  group = await createGroupWithMember();
});

function createMediaStore(userId) {
  return createHttpMediaStore({
    baseUrl: getBaseUrl(),
    getIdToken: async () => createIdToken(userId),
    transport: sendFetchRequest,
  });
}

function createFileUri(content) {
  return URL.createObjectURL(new Blob([content]));
}

it("loads one member's upload from another member's URL", async () => {
  const storageKey = buildChatKey(group);
  await createMediaStore(group.userId).upload(createFileUri(await createJpeg(64, 48)), storageKey);

  const { uri, headers } = await createMediaStore(group.creatorId).getUrl(storageKey, 'thumbnail');

  const bytes = Buffer.from(await (await fetch(uri, { headers })).arrayBuffer());
  expect(await readMetadata(bytes)).toMatchObject({ width: 64, height: 48 });
});

it('deletes a photo', async () => {
  const storageKey = await storePhoto(buildChatKey(group));

  await createMediaStore(group.userId).delete(storageKey);

  expect((await getPhoto(group.userId, storageKey)).outcome).toBe('NOT_FOUND');
});

it("rejects with the server's error code", async () => {
  const upload = createMediaStore(group.userId).upload(createFileUri('text'), buildChatKey(group));

  await expect(upload).rejects.toMatchObject({ name: 'DomainError', code: 'PHOTO_INVALID' });
});
