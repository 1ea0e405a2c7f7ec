import * as z from 'zod/mini';
import { buildIntegerSchema, groupInputSchema, idSchema } from '../common';
import type { Task } from '../tasks';

export const MAX_REMINDER_OFFSET_MINUTES = 365 * 24 * 60;

export const reminderOffsetSchema = buildIntegerSchema(0, MAX_REMINDER_OFFSET_MINUTES);

/** A task's deadline, every deadline of a series, a reward's expiry or a redemption to fulfill. */
export const reminderTargetSchema = z.extend(groupInputSchema, {
  targetType: z.enum(['taskDeadline', 'taskSeries', 'rewardExpiry', 'fulfillment']),
  targetId: idSchema,
});
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;
export type TargetType = ReminderTarget['targetType'];

export const TARGET_COLLECTIONS = {
  taskDeadline: 'tasks',
  taskSeries: 'taskSeries',
  rewardExpiry: 'rewards',
  fulfillment: 'redemptions',
} as const;

export const reminderRepeatSchema = z.enum(['none', 'daily', 'weekly']);
export type ReminderRepeat = z.infer<typeof reminderRepeatSchema>;

export interface Reminder extends ReminderTarget {
  id: string;
  userId: string;
  offsetMinutes: number;
  repeat: ReminderRepeat;
}

/** One exported item of a group, with the members who have it in a calendar. */
export interface CalendarExport extends ReminderTarget {
  id: string;
  userIds: string[];
}

/** The type matters too, since a series shares its id with its first occurrence. */
export function isSameTarget(first: ReminderTarget, second: ReminderTarget): boolean {
  return first.targetType === second.targetType && first.targetId === second.targetId;
}

/** A reminder on a repeating task belongs to its series. */
export function getReminderTarget({ id, groupId, recurrence, seriesId }: Task): ReminderTarget {
  return recurrence
    ? { groupId, targetType: 'taskSeries', targetId: seriesId }
    : { groupId, targetType: 'taskDeadline', targetId: id };
}
