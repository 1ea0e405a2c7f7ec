import { findDecisionError, type Enrollment } from '@tallystar/domain';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui/Notice/Notice';
import { formatInlineDayAndTime, joinDetails } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMembers } from '../../../hooks/groups/useMembers';
import { ApprovedCard } from './ApprovedCard';

interface EnrollmentStatusProps {
  enrollment: Enrollment;
  now: number;
}

/** The state of the user's latest submission. */
export function EnrollmentStatus({ enrollment, now }: EnrollmentStatusProps): ReactElement | null {
  const { groupId, userId, history, submission, submissionNumber } = enrollment;
  const navigation = useAppNavigation();
  const { group, isAdmin } = useGroup(groupId);
  const { getMember } = useMembers(groupId);
  const event = history.at(-1);
  // Retracting and enrolling again both clear the submission, and keep the history.
  if (!event || !submission) {
    return null;
  }

  const actorLabel = getMember(event.actorId).label;
  const time = formatInlineDayAndTime(event.at, now);
  if (event.type === 'approved') {
    return (
      <ApprovedCard stars={submission.stars} caption={`${actorLabel} approved this ${time}`} />
    );
  }
  if (event.type === 'rejected') {
    return (
      <Notice
        tone="danger"
        icon={Undo2}
        title={`${actorLabel} sent this back`}
        text={`“${event.reason}”`}
      />
    );
  }

  const canDecide =
    isAdmin && group && !findDecisionError(enrollment, submissionNumber, userId, group);
  const openApprovals = (): void =>
    navigation.navigate('Approvals', { groupId, enrollmentId: enrollment.id }, { pop: true });
  return (
    <Notice
      icon={Clock}
      title="Waiting for approval"
      text={joinDetails(`Submitted ${time}`, submission.isLate && 'Late')}
      action={canDecide ? { label: 'Review', onPress: openApprovals } : undefined}
    />
  );
}
