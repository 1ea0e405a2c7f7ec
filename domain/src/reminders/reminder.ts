import * as z from 'zod/mini';
import { groupInputSchema, idSchema } from '../common';

export const MAX_REMINDER_OFFSET_MINUTES = 365 * 24 * 60;

/** A task deadline, a reward expiry or a redemption to fulfill. */
export const reminderTargetSchema = z.extend(groupInputSchema, {
  targetType: z.enum(['taskDeadline', 'rewardExpiry', 'fulfillment']),
  targetId: idSchema,
});
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export type ReminderRepeat = 'none' | 'daily' | 'weekly';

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
