import { DomainError } from '../common';
import { addDays, countDays, type DayRange } from '../days';
import { hasRole, type Group, type Membership } from '../groups';
import { findPlannedAbsence, MAX_ABSENCE_DAYS, MAX_BACKDATED_DAYS } from './absence';

/** Why the user of `actor` cannot set or clear the absence of `userId`, or of the group (null). */
export function findAbsenceAccessError(
  actor: Membership,
  userId: string | null,
): DomainError | null {
  if (hasRole(actor, 'admin') || (userId === actor.userId && !actor.isManaged)) {
    return null;
  }
  return new DomainError('FORBIDDEN', `The absence of userId=${userId} requires role=admin`);
}

/** The earliest day on which the user of `actor` can start a new absence. */
export function getMinAbsenceDay(actor: Membership, today: string): string {
  return addDays(today, hasRole(actor, 'admin') ? -MAX_BACKDATED_DAYS : 1);
}

export function findAbsenceRangeError(
  group: Pick<Group, 'absences'>,
  actor: Membership,
  userId: string | null,
  { firstDay, lastDay }: DayRange,
  today: string,
): DomainError | null {
  const minDay = getMinAbsenceDay(actor, today);
  // An absence that has started keeps its first day when it is extended or shortened.
  const keepsFirstDay = findPlannedAbsence(group, userId, today)?.firstDay === firstDay;
  if (firstDay < minDay && !keepsFirstDay) {
    return new DomainError('INVALID_INPUT', `firstDay=${firstDay} is before minDay=${minDay}`, {
      field: 'startAt',
    });
  }
  const dayCount = countDays(firstDay, lastDay);
  if (dayCount < 1 || dayCount > MAX_ABSENCE_DAYS) {
    return new DomainError(
      'INVALID_INPUT',
      `dayCount=${dayCount} is not between 1 and ${MAX_ABSENCE_DAYS}`,
      { field: 'endAt' },
    );
  }
  return null;
}
