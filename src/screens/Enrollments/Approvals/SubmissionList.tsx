import {
  findDecisionError,
  getSubmissionId,
  type Group,
  type SubmittedEnrollment,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { CardList } from '../../../components/ui/CardList/CardList';
import { TAP_GUARD_DURATION_MS } from '../../../components/ui/TapGuard/TapGuard';
import { describeError } from '../../../errors/errorMessages';
import { useNow } from '../../../hooks/common/useNow';
import { useUserId } from '../../../hooks/common/useUserId';
import type { MembersState } from '../../../hooks/groups/useMembers';
import { useHasRecentlyChanged } from '../../../hooks/ui/useHasRecentlyChanged';
import { SubmissionCard } from './SubmissionCard';

interface SubmissionListProps extends Pick<MembersState, 'getMember'> {
  group: Group;
  enrollments: SubmittedEnrollment[];
  onReject(enrollment: SubmittedEnrollment): void;
}

export function SubmissionList({
  group,
  enrollments,
  getMember,
  onReject,
}: SubmissionListProps): ReactElement {
  const adminId = useUserId();
  const now = useNow();
  // Any admin's decision moves the next card under a finger that was aimed at the previous one.
  const hasListChanged = useHasRecentlyChanged(
    enrollments.map(getSubmissionId).join(),
    TAP_GUARD_DURATION_MS,
  );

  function renderCard(enrollment: SubmittedEnrollment): ReactElement {
    const error = findDecisionError(enrollment, enrollment.submissionNumber, adminId, group);
    return (
      <SubmissionCard
        enrollment={enrollment}
        now={now}
        forbiddenReason={error ? describeError(error) : undefined}
        isTapGuardActive={hasListChanged}
        getMember={getMember}
        onReject={onReject}
      />
    );
  }

  return <CardList data={enrollments} renderItem={({ item }) => renderCard(item)} />;
}
