import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../../components/ui/AppText/AppText';
import { Avatar } from '../../../../components/ui/Avatar/Avatar';
import { ListRow } from '../../../../components/ui/ListRow/ListRow';
import { formatStars, preventBreaksAfterNumbers } from '../../../../format';
import type { TextTone } from '../../../../theme';
import type { Enrollee } from './useEnrollees';

interface EnrolleeRowProps {
  enrollee: Enrollee;
  subtaskCount: number;
  action: ReactNode;
}

function getStateLabel({ state, enrollment }: Enrollee): { text: string; tone: TextTone } {
  if (state === 'approved') {
    return { text: 'Approved', tone: 'primary' };
  }
  if (state === 'submitted') {
    return { text: 'Submitted', tone: 'info' };
  }
  return enrollment?.rejectReason
    ? { text: 'Sent back', tone: 'danger' }
    : { text: 'In progress', tone: 'secondary' };
}

function describeProgress(
  { state, enrollment, tickedCount }: Enrollee,
  subtaskCount: number,
): string | null {
  const submission = enrollment?.submission;
  if (state === 'approved') {
    return submission ? formatStars(submission.stars) : null;
  }
  if (state === 'submitted') {
    return submission?.isLate ? 'Late' : null;
  }
  return subtaskCount > 0 && tickedCount !== null ? `${tickedCount} of ${subtaskCount} done` : null;
}

export function EnrolleeRow({ enrollee, subtaskCount, action }: EnrolleeRowProps): ReactElement {
  const stateLabel = getStateLabel(enrollee);
  const progress = describeProgress(enrollee, subtaskCount);
  return (
    <ListRow
      title={enrollee.label}
      titleLineCount={2}
      subtitle={
        <AppText variant="caption" tone="secondary">
          <AppText variant="captionStrong" tone={stateLabel.tone}>
            {stateLabel.text}
          </AppText>
          {progress !== null && ` · ${preventBreaksAfterNumbers(progress)}`}
        </AppText>
      }
      leading={<Avatar name={enrollee.name} colorIndex={enrollee.colorIndex} />}
      action={action}
    />
  );
}
