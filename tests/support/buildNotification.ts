/** An unread notification for Maya, caused by Leo. */
export function buildNotification(overrides = {}) {
  return {
    id: 'notification-1',
    userId: 'user-1',
    groupId: 'group-1',
    type: 'submissionApproved',
    actorId: 'user-2',
    subjectId: 'subject-1',
    title: 'Dishes',
    emoji: '🍳',
    stars: 20,
    read: false,
    createdAt: 1000,
    expiresAt: 2000,
    ...overrides,
  };
}
