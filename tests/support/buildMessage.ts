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
