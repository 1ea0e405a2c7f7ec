import { DomainError } from '../common';
import { hasRole, type Group, type Membership } from '../groups';
import { getPlanLimits } from '../plans';
import { getEnrolleeState } from '../tasks';
import type { CalendarExport } from './reminder';
import {
  buildUpcomingDate,
  listPendingDates,
  type TargetDate,
  type TargetState,
} from './targetDates';
import {
  getTargetTime,
  isRedemption,
  isSeries,
  isTargetFinished,
  isTask,
  type TargetDocument,
} from './targetRules';

/** False once `target` has no date or is finished, or the work of `userId` is approved or missed. */
export function canExportTarget(target: TargetDocument, userId: string, now: number): boolean {
  const state = isTask(target) ? getEnrolleeState(target, userId) : null;
  const isWorkFinished = state === 'approved' || state === 'missed';
  return getTargetTime(target) !== null && !isTargetFinished(target, now) && !isWorkFinished;
}

/** Only an active export counts toward the plan's calendar limit. */
export function isExportActive(
  { userIds }: CalendarExport,
  target: TargetDocument | null | undefined,
  now: number,
): boolean {
  return !!target && userIds.some(userId => canExportTarget(target, userId, now));
}

/** Whether `userId` is an enrollee of the task or an assignee of the series. */
export function isTargetParticipant(target: TargetDocument, userId: string): boolean {
  if (isSeries(target)) {
    return target.assignment?.userIds.includes(userId) ?? false;
  }
  return isTask(target) && getEnrolleeState(target, userId) !== null;
}

/** The dates of a series in the calendar of `userId`: an assignee's own, or else everyone's. */
export function listSeriesCalendarDates(
  state: TargetState,
  userId: string,
  isParticipant: boolean,
  now: number,
): TargetDate[] {
  const { document: series, occurrences } = state;
  if (isParticipant || !isSeries(series)) {
    return listPendingDates(state, userId, now);
  }
  return [
    ...occurrences.flatMap(document => listPendingDates({ ...state, document }, userId, now)),
    ...series.upcomingDates.map(date => buildUpcomingDate(series, date)),
  ];
}

export function findCalendarExportError(
  target: TargetDocument,
  actor: Membership,
  now: number,
): DomainError | null {
  if (isRedemption(target) && !hasRole(actor, 'admin')) {
    return new DomainError('FORBIDDEN', `role=${actor.role} cannot export a fulfillment`);
  }
  if (!canExportTarget(target, actor.userId, now)) {
    return new DomainError('TARGET_FINISHED', `targetId=${target.id} is finished or has no date`);
  }
  return null;
}

/** Applies to an item without an active export. `exportCount` counts the active ones. */
export function findCalendarLimitError(
  group: Group,
  exportCount: number,
  now: number,
): DomainError | null {
  const { maxCalendarExports } = getPlanLimits(group, now);
  if (exportCount >= maxCalendarExports) {
    return new DomainError(
      'CALENDAR_EXPORT_LIMIT',
      `exportCount=${exportCount} has reached maxCalendarExports=${maxCalendarExports}`,
      { maxCalendarExports },
    );
  }
  return null;
}
