import { database, runCommand } from '../support/testBackend';
import { createJpeg } from './support/images';
import { createIdToken, deletePhoto, getPhoto, putPhoto, sendRequest } from './support/mediaServer';
import { buildChatKey, createGroupWithMember, storePhoto } from './support/photoScenarios';

let group;
let storageKey;

beforeAll(async () => {
  group = await createGroupWithMember();
  storageKey = await storePhoto(buildChatKey(group));
});

it("serves a member's photo to another member", async () => {
  const { outcome, headers } = await getPhoto(group.creatorId, storageKey);

  expect(outcome).toBe('OK');
  expect(headers.get('Content-Type')).toBe('image/jpeg');
});

it('allows only a private cache to keep a photo, for one ID token', async () => {
  const { headers } = await getPhoto(group.creatorId, storageKey);

  expect(headers.get('Cache-Control')).toMatch(/^private,/);
  expect(headers.get('Vary')).toBe('Authorization');
});

it('answers a key that is not stored with an uncacheable NOT_FOUND', async () => {
  const { outcome, headers } = await getPhoto(group.userId, buildChatKey(group));

  expect(outcome).toBe('NOT_FOUND');
  expect(headers.get('Cache-Control')).toBe('no-store');
});

it.each([
  ['no ID token', () => undefined],
  ['a malformed ID token', () => 'not-a-token'],
  ['an expired ID token', () => createIdToken(group.userId, { lifetimeSeconds: -60 })],
])('rejects a request with %s', async (_description, getIdToken) => {
  const { outcome } = await sendRequest(getIdToken(), 'GET', `${storageKey}?size=full`);

  expect(outcome).toBe('UNAUTHENTICATED');
});

it("rejects a download by another group's member", async () => {
  const otherGroup = await createGroupWithMember();

  expect((await getPhoto(otherGroup.userId, storageKey, 'thumbnail')).outcome).toBe('FORBIDDEN');
});

it("rejects an upload under another member's key", async () => {
  expect(await putPhoto(group.creatorId, buildChatKey(group), await createJpeg())).toBe(
    'FORBIDDEN',
  );
});

it("rejects the creator's deletion of another member's photo", async () => {
  expect(await deletePhoto(group.creatorId, storageKey)).toBe('FORBIDDEN');
});

it.each(['GET', 'PUT', 'DELETE'])('rejects %s from an uploader who has left', async method => {
  const { groupId, userId } = await createGroupWithMember();
  const ownKey = await storePhoto(buildChatKey({ groupId, userId }));
  await runCommand(userId, 'leaveGroup', { groupId });

  const { outcome } = await sendRequest(createIdToken(userId), method, `${ownKey}?size=full`);

  expect(outcome).toBe('FORBIDDEN');
});

it('rejects an upload to a group that is being deleted', async () => {
  const { groupId, creatorId } = await createGroupWithMember();
  await database.groups.doc(groupId).update({ isDeleting: true });
  const creatorKey = buildChatKey({ groupId, userId: creatorId });

  expect(await putPhoto(creatorId, creatorKey, await createJpeg())).toBe('GROUP_DELETING');
});

it('rejects a malformed key', async () => {
  expect((await getPhoto(group.userId, `${storageKey}/extra`)).outcome).toBe('INVALID_INPUT');
});

it('rejects an unknown size', async () => {
  expect((await getPhoto(group.userId, storageKey, 'huge')).outcome).toBe('INVALID_INPUT');
});

it('rejects an unsupported method', async () => {
  const { outcome } = await sendRequest(createIdToken(group.userId), 'POST', storageKey);

  expect(outcome).toBe('INVALID_INPUT');
});
