import type { Enrollment, SubmittedEnrollment } from '@tallystar/domain';
import { useDocument } from '../../../hooks/data/useDocument';

/** The enrollment after its submission was decided or retracted. Null until that has loaded. */
export function useDecidedEnrollment(
  { id, groupId, submissionNumber }: SubmittedEnrollment,
  isPending: boolean,
): Enrollment | null {
  const { document } = useDocument('enrollments', isPending ? null : id, groupId);
  // Another cached list can hold a copy from before the submission.
  const isCurrent = document !== null && document.submissionNumber >= submissionNumber;
  return isCurrent && document.state !== 'submitted' ? document : null;
}
