import * as z from 'zod/mini';
import { groupInputSchema, idSchema, timeSchema } from '../common';

/** Covers each of the group's days that the time range touches. Two null times clear the absence. */
export const setAbsenceSchema = z
  .extend(groupInputSchema, {
    userId: z.nullable(idSchema),
    startAt: z.nullable(timeSchema),
    endAt: z.nullable(timeSchema),
  })
  .check(
    z.refine(
      ({ startAt, endAt }) =>
        startAt === null || endAt === null ? startAt === endAt : startAt <= endAt,
      {
        path: ['endAt'],
        error: 'Choose a last day on or after the first day.',
      },
    ),
  );
export type SetAbsenceInput = z.infer<typeof setAbsenceSchema>;
