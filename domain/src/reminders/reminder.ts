import * as z from 'zod/mini';
import { buildIntegerSchema, groupInputSchema, idSchema } from '../common';

export const MAX_REMINDER_OFFSET_MINUTES = 365 * 24 * 60;

export const reminderOffsetSchema = buildIntegerSchema(0, MAX_REMINDER_OFFSET_MINUTES);

/** A task deadline, a reward expiry or a redemption to fulfill. */
export const reminderTargetSchema = z.extend(groupInputSchema, {
  targetType: z.enum(['taskDeadline', 'rewardExpiry', 'fulfillment']),
  targetId: idSchema,
});
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;
export type TargetType = ReminderTarget['targetType'];

export const TARGET_COLLECTIONS = {
  taskDeadline: 'tasks',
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
