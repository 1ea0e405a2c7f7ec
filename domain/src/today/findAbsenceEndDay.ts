import { isAbsent } from '../absences';
import { addDays } from '../days';
import type { Group } from '../groups';

/**
 * The last of the consecutive absent days that start on `today`, which can span the member's absence
 * and the group's. Null when `userId` is not absent on `today`.
 */
export function findAbsenceEndDay(group: Group, userId: string, today: string): string | null {
  let lastDay = null;
  for (let day = today; isAbsent(group, userId, day); day = addDays(day, 1)) {
    lastDay = day;
  }
  return lastDay;
}
