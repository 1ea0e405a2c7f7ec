import type { DayRange, Enrollment } from '@tallystar/domain';
import type { DocumentQuery, FieldFilter, PagedQuery } from '../services/database/DocumentQuery';

const ENROLLMENT_PAGE_SIZE = 30;
/** Above the member limit, so that one submission from each member has an exact count. */
const SUBMISSION_PAGE_SIZE = 60;

export function buildPendingSubmissionsQuery(groupId: string): PagedQuery<'enrollments'> {
  return {
    collection: 'enrollments',
    groupId,
    where: [['state', '==', 'submitted']],
    orderBy: 'submittedAt',
    limit: SUBMISSION_PAGE_SIZE,
    isTaskDependent: true,
  };
}

function buildDueDayQuery(
  groupId: string,
  { firstDay, lastDay }: DayRange,
  filters: FieldFilter<keyof Enrollment>[],
): PagedQuery<'enrollments'> {
  return {
    collection: 'enrollments',
    groupId,
    where: [...filters, ['dueDay', '>=', firstDay], ['dueDay', '<=', lastDay]],
    orderBy: 'dueDay',
    limit: ENROLLMENT_PAGE_SIZE,
  };
}

/** The work of `userId` that is due within `range`. */
export function buildDueEnrollmentsQuery(
  groupId: string,
  range: DayRange,
  userId: string,
): PagedQuery<'enrollments'> {
  return buildDueDayQuery(groupId, range, [
    ['userId', '==', userId],
    ['state', 'in', ['enrolled', 'submitted', 'approved', 'missed']],
  ]);
}

export function buildMissedEnrollmentsQuery(
  groupId: string,
  range: DayRange,
): PagedQuery<'enrollments'> {
  return buildDueDayQuery(groupId, range, [['state', '==', 'missed']]);
}

export function buildMyEnrollmentsQuery(
  groupId: string,
  userId: string,
): DocumentQuery<'enrollments'> {
  return {
    collection: 'enrollments',
    groupId,
    where: [
      ['userId', '==', userId],
      ['state', '==', 'enrolled'],
    ],
    isTaskDependent: true,
  };
}

/** By task, since the progress of missed work is kept and would grow with history. */
export function buildMyProgressQuery(
  groupId: string,
  userId: string,
  taskId: string,
): DocumentQuery<'progress'> {
  return {
    collection: 'progress',
    groupId,
    where: [
      ['userId', '==', userId],
      ['taskId', '==', taskId],
    ],
  };
}

/** Includes withdrawn enrollments, which keep their history. */
export function buildTaskEnrollmentsQuery(
  groupId: string,
  taskId: string,
): DocumentQuery<'enrollments'> {
  return { collection: 'enrollments', groupId, where: [['taskId', '==', taskId]] };
}

export function buildTaskProgressQuery(groupId: string, taskId: string): DocumentQuery<'progress'> {
  return { collection: 'progress', groupId, where: [['taskId', '==', taskId]] };
}
