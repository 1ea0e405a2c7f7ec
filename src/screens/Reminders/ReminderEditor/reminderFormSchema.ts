import {
  reminderOffsetSchema,
  reminderRepeatSchema,
  reminderTargetSchema,
} from '@tallystar/domain';
import * as z from 'zod/mini';
import { buildTypedIntegerSchema } from '../../../forms/buildTypedIntegerSchema';

export const reminderFormSchema = z.object({
  target: z.nullable(reminderTargetSchema),
  offsetMinutes: buildTypedIntegerSchema(reminderOffsetSchema),
  repeat: reminderRepeatSchema,
});

export type ReminderFormValues = z.input<typeof reminderFormSchema>;
export type ParsedReminderForm = z.output<typeof reminderFormSchema>;
