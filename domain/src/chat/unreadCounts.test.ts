import { buildMessage, buildTombstone } from '../../../tests/support/buildMessage';
import { countUnreadMessages } from './unreadCounts';

const READER = { userId: 'user-1', joinedAt: 0, blockedUserIds: [], readMarks: [] };

function getTotalCount(messages, readerOverrides = {}) {
  return countUnreadMessages(messages, { ...READER, ...readerOverrides }).totalCount;
}

it('counts each channel separately', () => {
  const messages = ['task-1', 'task-1', 'group-1'].map(channelId => buildMessage({ channelId }));

  expect(countUnreadMessages(messages, READER)).toEqual({
    countsByChannelId: { 'task-1': 2, 'group-1': 1 },
    totalCount: 3,
  });
});

it('counts only the messages after the read mark', () => {
  const messages = [3, 2, 1].map(sentAt => buildMessage({ sentAt }));

  expect(getTotalCount(messages, { readMarks: [{ channelId: 'group-1', sentAt: 2 }] })).toBe(1);
});

it('ignores messages from before the reader joined', () => {
  expect(getTotalCount([buildMessage({ sentAt: 1 })], { joinedAt: 2 })).toBe(0);
});

it('ignores a blocked sender', () => {
  expect(
    getTotalCount([buildMessage({ senderId: 'user-2' })], { blockedUserIds: ['user-2'] }),
  ).toBe(0);
});

it('ignores a removed message', () => {
  expect(getTotalCount([buildTombstone(buildMessage())])).toBe(0);
});

describe("a message that precedes the reader's own", () => {
  const messages = [buildMessage({ senderId: 'user-1', sentAt: 3 }), buildMessage({ sentAt: 2 })];

  it('is read on a device without a read mark', () => {
    expect(getTotalCount(messages)).toBe(0);
  });

  it('is unread when it follows the read mark', () => {
    expect(getTotalCount(messages, { readMarks: [{ channelId: 'group-1', sentAt: 1 }] })).toBe(1);
  });
});
