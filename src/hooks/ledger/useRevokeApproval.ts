import { getEnrollmentId } from '@tallystar/domain';
import { useStarCommand } from '../actions/useStarCommand';
import type { EnrollmentAction, EnrollmentTarget } from './enrollmentTarget';

/** "Undo": reverses the approval of one submission. */
export function useRevokeApproval({
  groupId,
  taskId,
  userId,
  title,
}: EnrollmentTarget): EnrollmentAction<[submissionNumber: number]> {
  const command = useStarCommand('revokeApproval', {
    subjectId: getEnrollmentId(taskId, userId),
    title,
  });
  return {
    isRunning: command.isRunning,
    disabledReason: command.disabledReason,
    async run(submissionNumber) {
      const outcome = await command.run({ groupId, taskId, userId, submissionNumber });
      return outcome.status === 'succeeded';
    },
  };
}
