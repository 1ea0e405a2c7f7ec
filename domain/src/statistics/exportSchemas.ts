import * as z from 'zod/mini';
import { groupInputSchema, timeSchema } from '../common';

export const EXPORT_DATASETS = ['ledger', 'enrollments', 'members'] as const;
export type ExportDataset = (typeof EXPORT_DATASETS)[number];

const MAX_CURSOR_LENGTH = 500;

/** `endAt` is exclusive. */
export const exportGroupDataSchema = z
  .extend(groupInputSchema, {
    dataset: z.enum(EXPORT_DATASETS),
    startAt: timeSchema,
    endAt: timeSchema,
    cursor: z.nullish(z.string().check(z.regex(/^(?!__)[\w-]+$/), z.maxLength(MAX_CURSOR_LENGTH))),
  })
  .check(
    z.refine(({ startAt, endAt }) => startAt < endAt, {
      path: ['endAt'],
      error: 'Choose an end after the start.',
    }),
  );
export type ExportGroupDataInput = z.infer<typeof exportGroupDataSchema>;

export interface ExportPage {
  fileName: string;
  /** The pages in order make the file: only the first has the byte order mark and the header. */
  csv: string;
  nextCursor: string | null;
}
