import {
  findApproval,
  findDecisionError,
  getEnrolleeState,
  type Enrollment,
  type TaskApproval,
} from '@tallystar/domain';
import Clock from 'lucide-react-native/icons/clock';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui/Notice/Notice';
import { formatInlineDayAndTime, joinDetails } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useUserId } from '../../../hooks/common/useUserId';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useEnrollmentActions } from '../../../hooks/outbox/useEnrollmentActions';
import { ApprovedCard } from './ApprovedCard';
import type { TaskProps } from './TaskProps';

interface EnrollmentStatusProps extends TaskProps {
  enrollment: Enrollment | undefined;
}

function describeApproval({ method, at }: TaskApproval, adminLabel: string, now: number): string {
  const time = formatInlineDayAndTime(at, now);
  switch (method) {
    case 'automatic':
      return `Finished ${time}`;
    case 'recorded':
      return `${adminLabel} marked this done ${time}`;
    case 'reviewed':
      return `${adminLabel} approved this ${time}`;
  }
}

/** The state of the user's own work. */
export function EnrollmentStatus({
  task,
  enrollment,
  now,
}: EnrollmentStatusProps): ReactElement | null {
  const { groupId } = task;
  const navigation = useAppNavigation();
  const userId = useUserId();
  const { group, isAdmin } = useGroup(groupId);
  const { getMember } = useMembers(groupId);
  const { pendingCommand } = useEnrollmentActions(task);
  const state = getEnrolleeState(task, userId);
  const approval = findApproval(task, userId);
  const event = enrollment?.history.at(-1);
  const actorLabel = event ? getMember(event.actorId).label : 'An admin';

  if (approval) {
    return (
      <ApprovedCard stars={approval.stars} caption={describeApproval(approval, actorLabel, now)} />
    );
  }
  if (state === null && task.absentUserIds.includes(userId)) {
    return (
      <Notice icon={TreePalm} text="You're away that day, so you don't have to do this one." />
    );
  }
  if (state === 'submitted' && pendingCommand) {
    return <Notice icon={Clock} title="Waiting to send" text="It's saved on this device." />;
  }
  // Retracting and enrolling again both clear the submission, and keep the history.
  if (!enrollment?.submission || !event) {
    return null;
  }
  if (state !== 'submitted') {
    return event.type === 'rejected' ? (
      <Notice
        tone="danger"
        icon={Undo2}
        title={`${actorLabel} sent this back`}
        text={`“${event.reason}”`}
      />
    ) : null;
  }

  const { id: enrollmentId, submission, submissionNumber, submittedAt } = enrollment;
  const canDecide =
    isAdmin && group && !findDecisionError(enrollment, submissionNumber, userId, group);
  const openApprovals = (): void =>
    navigation.navigate('Approvals', { groupId, enrollmentId }, { pop: true });
  return (
    <Notice
      icon={Clock}
      title="Waiting for approval"
      text={joinDetails(
        `Submitted ${formatInlineDayAndTime(submittedAt ?? event.at, now)}`,
        submission.isLate && 'Late',
      )}
      action={canDecide ? { label: 'Review', onPress: openApprovals } : undefined}
    />
  );
}
