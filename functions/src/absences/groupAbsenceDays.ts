import { findPlannedAbsence, getDay, listDays } from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { writeAbsenceDays } from '../statistics/writeStatistics';

function listRemainingDays({ group, now }: GroupTransactionContext): string[] {
  const today = getDay(now, group.timeZone);
  const absence = findPlannedAbsence(group, null, today);
  return absence ? listDays(absence.firstDay, absence.lastDay).filter(day => day >= today) : [];
}

/** Adds the rest of the group's planned absence to the statistics of a member who joins. */
export function addGroupAbsenceDays(context: GroupTransactionContext, userId: string): void {
  writeAbsenceDays(context, [userId], 'group', listRemainingDays(context), true);
}

/** The inverse, for a member who leaves, since `setAbsence` updates only active members. */
export function removeGroupAbsenceDays(context: GroupTransactionContext, userId: string): void {
  writeAbsenceDays(context, [userId], 'group', listRemainingDays(context), false);
}
