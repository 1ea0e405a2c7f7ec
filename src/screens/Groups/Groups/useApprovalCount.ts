import { findSelfApprovalError } from '@tallystar/domain';
import { useUserId } from '../../../hooks/common/useUserId';
import { usePagedQuery } from '../../../hooks/data/usePagedQuery';
import { useGroup } from '../../../hooks/groups/useGroup';
import { buildPendingSubmissionsQuery } from '../../../queries/enrollmentQueries';

/** The loaded submissions that the user may decide. The count is 0 for an ordinary member. */
export function useApprovalCount(groupId: string): { count: number; hasMore: boolean } {
  const userId = useUserId();
  const { group, isAdmin } = useGroup(groupId);
  const { documents, hasMore } = usePagedQuery(
    isAdmin ? buildPendingSubmissionsQuery(groupId) : null,
  );
  const enrollments = documents.filter(
    enrollment => group && !findSelfApprovalError(enrollment.userId, userId, group),
  );
  return { count: enrollments.length, hasMore };
}
