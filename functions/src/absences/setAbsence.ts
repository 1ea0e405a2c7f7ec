import {
  DomainError,
  findAbsenceAccessError,
  findAbsenceRangeError,
  findPlannedAbsence,
  getDay,
  getDayRange,
  includesDay,
  listDays,
  replaceAbsence,
  throwIfError,
  type DayRange,
  type SetAbsenceInput,
} from '@tallystar/domain';
import { recordAvailabilityChange } from '../availability/availabilityChanges';
import type { GroupCommandContext } from '../commands/commandContext';
import { updateDocument } from '../database/documents';
import { writeAbsenceDays } from '../statistics/writeStatistics';

function markDays(
  context: GroupCommandContext,
  userId: string | null,
  days: string[],
  isAbsent: boolean,
): void {
  const [firstDay] = days;
  const lastDay = days.at(-1);
  if (firstDay === undefined || lastDay === undefined) {
    return;
  }
  if (userId === null) {
    writeAbsenceDays(context, context.group.memberIds, 'group', days, isAbsent);
  } else {
    writeAbsenceDays(context, [userId], 'member', days, isAbsent);
  }
  recordAvailabilityChange(context, { type: 'absence', userId, days: { firstDay, lastDay } });
}

function listRangeDays(range: DayRange | null | undefined): string[] {
  return range ? listDays(range.firstDay, range.lastDay) : [];
}

export async function setAbsence(
  context: GroupCommandContext,
  { userId, startAt, endAt }: SetAbsenceInput,
): Promise<void> {
  const { database, transaction, group, membership, now } = context;
  throwIfError(findAbsenceAccessError(membership, userId));
  if (userId !== null && !group.memberIds.includes(userId)) {
    throw new DomainError(
      'NOT_FOUND',
      `userId=${userId} is not an active member of groupId=${group.id}`,
    );
  }
  const today = getDay(now, group.timeZone);
  const range =
    startAt === null || endAt === null ? null : getDayRange({ startAt, endAt }, group.timeZone);
  throwIfError(range && findAbsenceRangeError(group, membership, userId, range, today));

  const absences = replaceAbsence(group.absences, userId, range, today);
  const ownAbsences = absences.filter(absence => absence.userId === userId);
  const clearedDays = listRangeDays(findPlannedAbsence(group, userId, today)).filter(
    day => !ownAbsences.some(absence => includesDay(absence, day)),
  );
  updateDocument(transaction, database.groups.doc(group.id), { absences });
  markDays(context, userId, clearedDays, false);
  markDays(context, userId, listRangeDays(range), true);
}
