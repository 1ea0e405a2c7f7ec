import * as z from 'zod/mini';
import { buildRequiredTextSchema, groupInputSchema, idSchema } from '../common';
import { MAX_REJECT_REASON_LENGTH } from './enrollment';

export const enrollmentInputSchema = z.extend(groupInputSchema, {
  taskId: idSchema,
  userId: idSchema,
});
export type EnrollmentInput = z.infer<typeof enrollmentInputSchema>;

export const decisionInputSchema = z.extend(enrollmentInputSchema, {
  submissionNumber: z.int().check(z.positive()),
});
export type DecisionInput = z.infer<typeof decisionInputSchema>;

export const rejectEnrollmentSchema = z.extend(decisionInputSchema, {
  reason: buildRequiredTextSchema(MAX_REJECT_REASON_LENGTH, 'Say what needs another try.'),
});
export type RejectEnrollmentInput = z.infer<typeof rejectEnrollmentSchema>;
