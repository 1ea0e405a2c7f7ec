import * as z from 'zod/mini';
import { buildRequiredTextSchema, groupInputSchema, idSchema } from '../common';
import { MAX_REJECT_REASON_LENGTH } from './enrollment';

export const MAX_BATCH_DECISIONS = 50;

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

export const approveEnrollmentsSchema = z.extend(groupInputSchema, {
  decisions: z
    .array(z.omit(decisionInputSchema, { groupId: true }))
    .check(z.minLength(1), z.maxLength(MAX_BATCH_DECISIONS)),
});
export type ApproveEnrollmentsInput = z.infer<typeof approveEnrollmentsSchema>;

export const setEnrollmentOfferSchema = z.extend(groupInputSchema, {
  taskId: idSchema,
  isOffered: z.boolean(),
});
export type SetEnrollmentOfferInput = z.infer<typeof setEnrollmentOfferSchema>;

export const reassignEnrollmentSchema = z.extend(enrollmentInputSchema, { newUserId: idSchema });
export type ReassignEnrollmentInput = z.infer<typeof reassignEnrollmentSchema>;
