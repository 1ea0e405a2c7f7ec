import { listRejections, type Enrollment, type SubmittedEnrollment } from '@tallystar/domain';
import { formatInlineDayLabel, formatTimeAgo, joinDetails } from '../../../format';
import { isSameLocalDay } from '../../../format/isSameLocalDay';
import type { TextTone } from '../../../theme';

interface RowDetails {
  details: string;
  detailsTone: TextTone;
}

const RETRY_LABELS = ['second try', 'third try', 'fourth try', 'fifth try'];

export function describePendingSubmission(
  enrollment: SubmittedEnrollment,
  now: number,
): RowDetails {
  const {
    submittedAt,
    submission: { hasDeadline, isLate },
  } = enrollment;
  const rejectionCount = listRejections(enrollment).length;
  const details = joinDetails(
    !isSameLocalDay(submittedAt, now) && formatInlineDayLabel(submittedAt, now),
    isLate ? 'late' : hasDeadline && rejectionCount === 0 && 'on time',
    rejectionCount > 0 && (RETRY_LABELS[rejectionCount - 1] ?? `try ${rejectionCount + 1}`),
  );
  return {
    details: details || formatTimeAgo(submittedAt, now),
    detailsTone: isLate ? 'danger' : 'secondary',
  };
}

/** What became of a submission that is no longer pending. */
export function describeDecision({ state, history }: Enrollment): RowDetails {
  if (state === 'approved') {
    return { details: 'approved', detailsTone: 'primary' };
  }
  return history.at(-1)?.type === 'rejected'
    ? { details: 'sent back', detailsTone: 'danger' }
    : { details: 'taken back', detailsTone: 'secondary' };
}
