import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildStorageKey, MAX_MESSAGE_LENGTH } from '@tallystar/domain';
import {
  deleteDoc,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { getReference, omitField, seedDocuments } from './support/rulesEnvironment';

const PATH = 'messages/message1';
const MESSAGE = {
  groupId: 'group1',
  channelType: 'group',
  channelId: 'group1',
  senderId: 'member',
  text: 'Hello',
  imageKey: null,
  sentAt: serverTimestamp(),
};

function buildImageKey(fields = {}) {
  return buildStorageKey({
    kind: 'chat',
    groupId: 'group1',
    userId: 'member',
    photoId: 'photo1',
    ...fields,
  });
}

function createMessage(senderId, fields = {}) {
  return setDoc(getReference(senderId, PATH), { ...MESSAGE, senderId, ...fields });
}

describe('creating a message', () => {
  it.each([
    ['the group channel', {}],
    ['a task channel', { channelType: 'task', channelId: 'task1' }],
    ['the longest text', { text: 'x'.repeat(MAX_MESSAGE_LENGTH) }],
    ['the longest text of emoji', { text: '🎉'.repeat(MAX_MESSAGE_LENGTH / 2) }],
    ['several lines', { text: 'Milk\nEggs' }],
    ['an image with text', { imageKey: buildImageKey() }],
    ['an image without text', { imageKey: buildImageKey(), text: '' }],
  ])('allows %s', (_, fields) => assertSucceeds(createMessage('member', fields)));

  it.each(['formerMember', 'nonMember', null])('denies %s', userId =>
    assertFails(createMessage(userId)),
  );

  it.each([
    ['another sender', { senderId: 'admin' }],
    ['a client time', { sentAt: Timestamp.fromMillis(1000) }],
    ["another group's channel", { channelId: 'group2' }],
    ["another group's task", { channelType: 'task', channelId: 'group2Task' }],
    ['a missing task', { channelType: 'task', channelId: 'missing' }],
    ['an unknown channel type', { channelType: 'direct' }],
    ['a group that is being deleted', { groupId: 'deletingGroup', channelId: 'deletingGroup' }],
    ['empty text without an image', { text: '' }],
    ['blank text without an image', { text: ' \n ' }],
    ['oversized text', { text: 'x'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['text that is not a string', { text: ['Hello'] }],
    ["another member's image", { imageKey: buildImageKey({ userId: 'admin' }) }],
    ["another group's image", { imageKey: buildImageKey({ groupId: 'group2' }) }],
    [
      'a proof photo',
      { imageKey: buildImageKey({ kind: 'proof', taskId: 'task1', subtaskId: 'subtask1' }) },
    ],
    ['an image key with a slash', { imageKey: buildImageKey({ photoId: 'a/b' }) }],
    ['an image key with an extra segment', { imageKey: buildImageKey({ photoId: 'a.b' }) }],
    ['an image key that is not a string', { imageKey: 7 }],
    ['a removal time', { removedAt: serverTimestamp() }],
  ])('denies %s', (_, fields) => assertFails(createMessage('member', fields)));

  it.each(Object.keys(MESSAGE))('denies a message without %s', fieldName =>
    assertFails(setDoc(getReference('member', PATH), omitField(MESSAGE, fieldName))),
  );

  // removeMessage rejects these ids, so such a message could never be removed.
  it.each([
    ['a space', 'not an id'],
    ['a leading double underscore', '__message'],
    ['201 characters', 'x'.repeat(201)],
  ])('denies a document id with %s', (_, messageId) =>
    assertFails(setDoc(getReference('member', `messages/${messageId}`), MESSAGE)),
  );
});

describe('an existing message', () => {
  beforeEach(() => seedDocuments({ [PATH]: MESSAGE }));

  it('cannot be written again', () => assertFails(createMessage('member')));

  it.each(['member', 'creator'])('cannot be edited by %s', userId =>
    assertFails(updateDoc(getReference(userId, PATH), { text: 'Edited' })),
  );

  it.each(['member', 'creator'])('cannot be deleted by %s', userId =>
    assertFails(deleteDoc(getReference(userId, PATH))),
  );
});

it("denies the operator's record of a report to the group's creator", async () => {
  await seedDocuments({ 'messageReports/report1': { groupId: 'group1' } });

  await assertFails(getDoc(getReference('creator', 'messageReports/report1')));
});
