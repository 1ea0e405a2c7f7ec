/** A message from Leo in the channel of `group-1`. Its id derives from `text`. */
export function buildMessage({ text = 'Hello', ...overrides } = {}) {
  return {
    id: `id-${text}`,
    groupId: 'group-1',
    channelType: 'group',
    channelId: 'group-1',
    senderId: 'user-2',
    text,
    imageKey: null,
    sentAt: 1000,
    ...overrides,
  };
}

export function buildTombstone(message) {
  return { ...message, text: '', imageKey: null, removedAt: message.sentAt + 1 };
}

/** "Text 1" to "Text `count`", sent from time 1001 on, newest first. */
export function buildMessages(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildMessage({ text: `Text ${index + 1}`, sentAt: 1001 + index, ...overrides }),
  ).reverse();
}
