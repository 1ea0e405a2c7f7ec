import type { Reminder } from './reminder';

/** Whether another of the user's `reminders` has the same target, offset and repeat. */
export function isDuplicateReminder(reminder: Reminder, reminders: Reminder[]): boolean {
  return reminders.some(
    ({ id, targetId, offsetMinutes, repeat }) =>
      id !== reminder.id &&
      targetId === reminder.targetId &&
      offsetMinutes === reminder.offsetMinutes &&
      repeat === reminder.repeat,
  );
}
