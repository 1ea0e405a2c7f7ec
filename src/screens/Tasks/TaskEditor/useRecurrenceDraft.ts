import {
  getZonedWeekday,
  parseInteger,
  recurrenceSchema,
  type Recurrence,
} from '@tallystar/domain';
import { useState } from 'react';

interface RecurrenceDraft extends Pick<Recurrence, 'frequency' | 'weekdays'> {
  intervalText: string;
}

export interface RecurrenceDraftOptions {
  recurrence: Recurrence | null;
  deadline: number | null;
  timeZone: string;
  now: number;
}

interface RecurrenceDraftState {
  draft: RecurrenceDraft;
  updateDraft(changes: Partial<RecurrenceDraft>): void;
  /** Null while the draft is invalid. */
  result: Recurrence | null;
  getError(fieldName: keyof Recurrence): string | undefined;
}

/** Without a `recurrence`, the draft starts as weekly on the weekday of the deadline. */
export function useRecurrenceDraft({
  recurrence,
  deadline,
  timeZone,
  now,
}: RecurrenceDraftOptions): RecurrenceDraftState {
  const [draft, setDraft] = useState<RecurrenceDraft>({
    frequency: recurrence?.frequency ?? 'weekly',
    intervalText: String(recurrence?.interval ?? 1),
    weekdays:
      recurrence?.frequency === 'weekly'
        ? recurrence.weekdays
        : [getZonedWeekday(deadline ?? now, timeZone)],
  });
  const candidate: Recurrence = {
    frequency: draft.frequency,
    interval: parseInteger(draft.intervalText),
    weekdays: draft.frequency === 'weekly' ? draft.weekdays : [],
    timeZone,
  };
  const { error } = recurrenceSchema.safeParse(candidate);

  return {
    draft,
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    result: error ? null : candidate,
    getError: fieldName => error?.issues.find(({ path }) => path[0] === fieldName)?.message,
  };
}
