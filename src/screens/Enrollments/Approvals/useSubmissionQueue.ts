import {
  getSubmissionId,
  listSubmissionsOldestFirst,
  type SubmittedEnrollment,
} from '@tallystar/domain';
import { useState } from 'react';
import { usePagedQuery, type PagingState } from '../../../hooks/data/usePagedQuery';
import type { LoadState } from '../../../hooks/data/useQuery';
import { useAppendOnlyList } from '../../../hooks/ui/useAppendOnlyList';
import { buildPendingSubmissionsQuery } from '../../../queries/enrollmentQueries';

export interface SubmissionQueue extends LoadState, PagingState {
  /** Every submission since the screen opened, decided ones included. */
  enrollments: SubmittedEnrollment[];
  isPending(enrollment: SubmittedEnrollment): boolean;
  /** Records a command's reply, which can arrive before the listener update. */
  markApproved(enrollments: SubmittedEnrollment[]): void;
}

/** Oldest first, except that `firstEnrollmentId` leads. */
export function useSubmissionQueue(
  groupId: string,
  firstEnrollmentId: string | undefined,
): SubmissionQueue {
  const { documents, ...queryState } = usePagedQuery(buildPendingSubmissionsQuery(groupId));
  const [approvedIds, setApprovedIds] = useState<string[]>([]);
  const submissions = listSubmissionsOldestFirst(documents);
  const pendingIds = new Set(
    submissions.map(getSubmissionId).filter(id => !approvedIds.includes(id)),
  );
  // A notification can change `groupId` while the screen is open.
  const enrollments = useAppendOnlyList(submissions)
    .map(({ item }) => item)
    .filter(enrollment => enrollment.groupId === groupId);
  return {
    ...queryState,
    enrollments: [
      ...enrollments.filter(({ id }) => id === firstEnrollmentId),
      ...enrollments.filter(({ id }) => id !== firstEnrollmentId),
    ],
    isPending: enrollment => pendingIds.has(getSubmissionId(enrollment)),
    markApproved: enrollments =>
      setApprovedIds(ids => [...ids, ...enrollments.map(getSubmissionId)]),
  };
}
