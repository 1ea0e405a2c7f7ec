/** An in-memory scheduler with the permission granted. `notifications` holds them by id. */
export function createTestScheduler() {
  const notifications = new Map();
  const pressListeners = new Set();
  const access = { isGranted: true, hasExactAlarms: true };
  return {
    notifications,
    access,
    pressNotification: notification => pressListeners.forEach(listener => listener(notification)),
    getAccess: jest.fn(async () => ({ ...access })),
    requestAccess: jest.fn(async () => ({ ...access })),
    openAlarmSettings: jest.fn().mockResolvedValue(undefined),
    listScheduled: jest.fn(async () => [...notifications.values()]),
    schedule: jest.fn(async notification => void notifications.set(notification.id, notification)),
    cancel: jest.fn(async id => void notifications.delete(id)),
    display: jest.fn().mockResolvedValue(undefined),
    cancelAll: jest.fn(async userId =>
      notifications.forEach(
        (notification, id) => notification.userId === userId && notifications.delete(id),
      ),
    ),
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}

/** An in-memory calendar with the permission granted. `events` holds them by id. */
export function createTestCalendar() {
  const events = new Map();
  let createdCount = 0;
  return {
    events,
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue(true),
    hasEvent: jest.fn(async id => events.has(id)),
    createEvent: jest.fn(async event => {
      createdCount += 1;
      const id = `event-${createdCount}`;
      events.set(id, event);
      return id;
    }),
    updateEvent: jest.fn(async (id, event) => {
      if (events.has(id)) {
        events.set(id, event);
      }
      return events.has(id);
    }),
    deleteEvent: jest.fn(async id => void events.delete(id)),
  };
}
