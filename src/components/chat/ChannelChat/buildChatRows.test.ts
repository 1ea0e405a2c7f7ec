import { DAY_MS } from '@tallystar/domain';
import { buildMessage } from '../../../../tests/support/buildMessage';
import { buildMessageWrite } from '../../../../tests/support/writeContents';
import { buildChatRows } from './buildChatRows';

function listRowTexts(overrides) {
  const content = {
    channelId: 'group-1',
    messages: [],
    hasOlderMessages: false,
    outboxEntries: [],
    blockedUserIds: [],
    anchor: null,
  };
  return buildChatRows({ ...content, ...overrides }).map(row =>
    row.type === 'message' ? row.message.text : row.type,
  );
}

function buildOutboxEntry(text, channelId = 'group-1') {
  return { content: buildMessageWrite(text, channelId), queuedAt: 0 };
}

it('puts a separator before each day', () => {
  const messages = [
    buildMessage({ text: 'C', sentAt: DAY_MS }),
    buildMessage({ text: 'B', sentAt: 2 }),
    buildMessage({ text: 'A', sentAt: 1 }),
  ];

  expect(listRowTexts({ messages })).toEqual(['day', 'A', 'B', 'day', 'C']);
});

it('omits the first separator while older messages remain', () => {
  expect(listRowTexts({ messages: [buildMessage({ text: 'A' })], hasOlderMessages: true })).toEqual(
    ['A'],
  );
});

it("puts a queued message last when the device's clock is days behind", () => {
  const messages = [buildMessage({ text: 'Stored', sentAt: 5 * DAY_MS })];

  expect(listRowTexts({ messages, outboxEntries: [buildOutboxEntry('Queued')] })).toEqual([
    'day',
    'Stored',
    'Queued',
  ]);
});

it('lists a message once when it is both stored and queued', () => {
  const messages = [buildMessage({ text: 'A' })];

  expect(listRowTexts({ messages, outboxEntries: [buildOutboxEntry('A')] })).toEqual(['day', 'A']);
});

it("omits another channel's queued message", () => {
  expect(listRowTexts({ outboxEntries: [buildOutboxEntry('A', 'task-1')] })).toEqual([]);
});

it('shows a reported message even if its sender is blocked', () => {
  const messages = [buildMessage({ text: 'Other' }), buildMessage({ text: 'Rude' })];
  const anchor = { type: 'reported', message: messages[1] };

  expect(listRowTexts({ messages, anchor, blockedUserIds: ['user-2'] })).toEqual([
    'anchor',
    'day',
    'Rude',
  ]);
});
