import { Timestamp } from 'firebase-admin/firestore';
import { buildChatKey, countPhotoDocuments, storePhoto } from '../media/support/photoScenarios';
import { addMessage } from '../support/clientWrites';
import {
  addMember,
  auth,
  createTestGroup,
  database,
  getDocument,
  runCommand,
} from '../support/testBackend';

const NOW = Date.now();

let group, groupId, senderId;

beforeEach(async () => {
  group = await createTestGroup();
  ({ groupId } = group);
  senderId = await addMember(group);
});

it("replaces the sender's message with a tombstone at the same position", async () => {
  const messageId = await addMessage(group, senderId, { text: 'Wrong chat', sentAt: 1000 });

  await runCommand(senderId, 'removeMessage', { groupId, messageId }, { now: NOW });

  expect(await getDocument('messages', messageId)).toMatchObject({
    text: '',
    sentAt: 1000,
    removedAt: NOW,
  });
});

it("lets an admin remove another member's message", async () => {
  const adminId = await addMember(group, { role: 'admin' });
  const messageId = await addMessage(group, senderId);

  await runCommand(adminId, 'removeMessage', { groupId, messageId });

  expect((await getDocument('messages', messageId)).text).toBe('');
});

it("deletes the message's image", async () => {
  const imageKey = buildChatKey({ groupId, userId: senderId });
  await auth.createUser({ uid: senderId });
  await storePhoto(imageKey);
  const messageId = await addMessage(group, senderId, { imageKey });

  await runCommand(senderId, 'removeMessage', { groupId, messageId });

  expect((await getDocument('messages', messageId)).imageKey).toBeNull();
  expect(await countPhotoDocuments(group)).toEqual({ proofPhotos: 0, photos: 0, photoChunks: 0 });
});

it('makes the removal of an old message visible to a query on removedAt', async () => {
  const messageId = await addMessage(group, senderId, { sentAt: 1000 });
  await addMessage(group, senderId);

  await runCommand(senderId, 'removeMessage', { groupId, messageId }, { now: NOW });

  const removals = await database.messages
    .where('groupId', '==', groupId)
    .where('removedAt', '>=', Timestamp.fromMillis(NOW))
    .get();
  expect(removals.docs.map(({ id }) => id)).toEqual([messageId]);
});

it('keeps the first removal time when a message is removed twice', async () => {
  const messageId = await addMessage(group, senderId);
  await runCommand(senderId, 'removeMessage', { groupId, messageId }, { now: NOW });

  await runCommand(senderId, 'removeMessage', { groupId, messageId }, { now: NOW + 1000 });

  expect((await getDocument('messages', messageId)).removedAt).toBe(NOW);
});
