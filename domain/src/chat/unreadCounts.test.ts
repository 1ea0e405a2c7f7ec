import { buildMessage, buildMessages, buildTombstone } from '../../../tests/support/buildMessage';
import {
  countMessagesByChannel,
  isIncomingMessage,
  limitUnreadMessages,
  MAX_UNREAD_MESSAGES,
  mergeMessages,
} from './unreadCounts';

it('counts each channel separately', () => {
  const messages = ['task-1', 'task-1', 'group-1'].map(channelId => buildMessage({ channelId }));

  expect(countMessagesByChannel(messages)).toEqual({
    countsByChannelId: { 'task-1': 2, 'group-1': 1 },
    totalCount: 3,
  });
});

it.each([
  ["another member's message", true, buildMessage()],
  ["the reader's own message", false, buildMessage({ senderId: 'user-1' })],
  ["a blocked sender's message", false, buildMessage({ senderId: 'user-9' })],
  ['a removed message', false, buildTombstone(buildMessage())],
])('isIncomingMessage of %s is %s', (_description, expected, message) => {
  expect(isIncomingMessage(message, { userId: 'user-1', blockedUserIds: ['user-9'] })).toBe(
    expected,
  );
});

it('merges the latest copy of a message that is in both lists', () => {
  const message = buildMessage();

  expect(mergeMessages([message], [buildTombstone(message)])).toEqual([buildTombstone(message)]);
});

it("keeps a quiet channel's old message beyond MAX_UNREAD_MESSAGES", () => {
  const messages = [...buildMessages(500), buildMessage({ channelId: 'task-1', sentAt: 1 })];

  expect(countMessagesByChannel(limitUnreadMessages(messages)).countsByChannelId).toEqual({
    'group-1': MAX_UNREAD_MESSAGES - 1,
    'task-1': 1,
  });
});
