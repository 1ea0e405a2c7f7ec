import { getDay, getDayBounds } from '../days';
import type { DeadlineFields } from './task';

export function buildDeadlineFields(deadline: number | null, timeZone: string): DeadlineFields {
  if (deadline === null) {
    return { deadline, dueDay: null, dueDayStartAt: null, dueDayEndAt: null };
  }
  const dueDay = getDay(deadline, timeZone);
  const { startAt, endAt } = getDayBounds(dueDay, timeZone);
  return { deadline, dueDay, dueDayStartAt: startAt, dueDayEndAt: endAt };
}
