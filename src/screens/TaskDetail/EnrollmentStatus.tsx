import type { Enrollment } from '@tallystar/domain';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice/Notice';
import { formatInlineDayAndTime, formatStars } from '../../format';
import { useMembers } from '../../hooks/groups/useMembers';
import { ApprovedCard } from './ApprovedCard';

interface EnrollmentStatusProps {
  enrollment: Enrollment;
  now: number;
}

/** Where the user's latest submission stands. */
export function EnrollmentStatus({
  enrollment: { groupId, history, submission },
  now,
}: EnrollmentStatusProps): ReactElement | null {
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
  return (
    <Notice
      icon={Clock}
      title={submission.isLate ? 'Waiting for approval · Late' : 'Waiting for approval'}
      text={`Submitted ${time}, for ${formatStars(submission.stars)}`}
    />
  );
}
