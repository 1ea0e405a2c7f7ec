import { getEnrollmentId, type DomainError } from '@tallystar/domain';
import { useStarCommand } from '../actions/useStarCommand';
import type { EnrollmentAction, EnrollmentTarget } from './enrollmentTarget';

interface RevocationAction extends EnrollmentAction<[submissionNumber: number]> {
  /** The failure of the last run. */
  error: DomainError | null;
}

/** "Undo": reverses the approval of one submission. */
export function useRevokeApproval({
  groupId,
  taskId,
  userId,
  title,
}: EnrollmentTarget): RevocationAction {
  const command = useStarCommand('revokeApproval', {
    subjectId: getEnrollmentId(taskId, userId),
    title,
  });
  return {
    isRunning: command.isRunning,
    disabledReason: command.disabledReason,
    error: command.error,
    async run(submissionNumber) {
      const outcome = await command.run({ groupId, taskId, userId, submissionNumber });
      return outcome.status === 'succeeded';
    },
  };
}
