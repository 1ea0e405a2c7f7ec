import { findDecisionError } from '@tallystar/domain';
import { useUserId } from '../../../hooks/common/useUserId';
import { useQuery } from '../../../hooks/data/useQuery';
import { useGroup } from '../../../hooks/groups/useGroup';
import { buildPendingSubmissionsQuery } from '../../../queries/enrollmentQueries';

/** The number of pending submissions that the user may decide. 0 for an ordinary member. */
export function useApprovalCount(groupId: string): number {
  const userId = useUserId();
  const { group, isAdmin } = useGroup(groupId);
  const { documents } = useQuery(isAdmin ? buildPendingSubmissionsQuery(groupId) : null);
  if (!group) {
    return 0;
  }
  return documents.filter(
    enrollment => !findDecisionError(enrollment, enrollment.submissionNumber, userId, group),
  ).length;
}
