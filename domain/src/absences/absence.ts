import { addDays, includesDay, type DayRange } from '../days';

export const MAX_ABSENCE_DAYS = 366;
export const MAX_BACKDATED_DAYS = 7;

export interface Absence extends DayRange {
  /** Null for the whole group. */
  userId: string | null;
}

interface GroupAbsences {
  absences: Absence[];
}

/** A group absence applies to every member. A null `userId` asks about the group alone. */
export function isAbsent(
  { absences }: GroupAbsences,
  userId: string | null,
  day: string | null,
): boolean {
  return (
    day !== null &&
    absences.some(absence => [null, userId].includes(absence.userId) && includesDay(absence, day))
  );
}

/** The one current or future absence of `userId`, which `setAbsence` replaces or clears. */
export function findPlannedAbsence(
  { absences }: GroupAbsences,
  userId: string | null,
  today: string,
): Absence | undefined {
  return absences.find(absence => absence.userId === userId && absence.lastDay >= today);
}

/**
 * `absences` after `userId` sets `range`, or clears the planned absence with null. Past days stay
 * absent, and a separate `range` in the past leaves the planned absence as it is.
 */
export function replaceAbsence(
  absences: Absence[],
  userId: string | null,
  range: DayRange | null,
  today: string,
): Absence[] {
  const plannedAbsence = findPlannedAbsence({ absences }, userId, today);
  const isSeparate =
    range !== null && range.lastDay < today && range.firstDay !== plannedAbsence?.firstDay;
  const replacedAbsence = isSeparate ? undefined : plannedAbsence;
  const isWithinRange = (absence: Absence): boolean =>
    range !== null &&
    absence.userId === userId &&
    includesDay(range, absence.firstDay) &&
    includesDay(range, absence.lastDay);

  const retainedAbsences = absences
    .map(absence =>
      absence === replacedAbsence ? { ...absence, lastDay: addDays(today, -1) } : absence,
    )
    .filter(
      ({ firstDay, lastDay }) =>
        lastDay >= firstDay && lastDay >= addDays(today, -MAX_BACKDATED_DAYS),
    )
    .filter(absence => !isWithinRange(absence));
  return range ? [...retainedAbsences, { userId, ...range }] : retainedAbsences;
}
