import { buildStorageKey, isStorageKey, parseStorageKey } from './storageKey';

const CHAT_FIELDS = { kind: 'chat', groupId: 'group_1', userId: 'user-1', photoId: 'photo1' };
const PROOF_FIELDS = { ...CHAT_FIELDS, kind: 'proof', taskId: 'task1', subtaskId: 'subtask1' };

describe.each([
  ['chat.group_1.user-1.photo1', CHAT_FIELDS],
  ['proof.group_1.user-1.task1.subtask1.photo1', PROOF_FIELDS],
])('%s', (storageKey, fields) => {
  it('is built from its fields', () => {
    expect(buildStorageKey(fields)).toBe(storageKey);
  });

  it('is parsed into its fields', () => {
    expect(parseStorageKey(storageKey)).toEqual(fields);
  });
});

it.each([
  ['an unknown kind', 'avatar.group.user.photo'],
  ['too few ids', 'proof.group.user.photo'],
  ['too many ids', 'chat.group.user.task.subtask.photo'],
  ['an empty id', 'chat.group..photo'],
  ['a path separator', 'chat.group.user.photo/thumbnail'],
])('does not accept text with %s as a key', (_description, text) => {
  expect(isStorageKey(text)).toBe(false);
});

it('throws INVALID_INPUT when parsing text that is not a key', () => {
  expect(() => parseStorageKey('')).toThrow(expect.objectContaining({ code: 'INVALID_INPUT' }));
});
