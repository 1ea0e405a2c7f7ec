import * as z from 'zod/mini';
import { groupInputSchema, idSchema, timeSchema } from '../common';

export const seriesInputSchema = z.extend(groupInputSchema, { seriesId: idSchema });
export type SeriesInput = z.infer<typeof seriesInputSchema>;

/** The pause covers every deadline up to `resumeAt`. Null pauses indefinitely. */
export const pauseSeriesSchema = z.extend(seriesInputSchema, { resumeAt: z.nullable(timeSchema) });
export type PauseSeriesInput = z.infer<typeof pauseSeriesSchema>;
