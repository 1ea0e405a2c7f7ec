import { getEnrollmentId } from '@tallystar/domain';
import { useStarCommand } from '../actions/useStarCommand';
import type { EnrollmentAction, EnrollmentTarget } from './enrollmentTarget';

/** "Mark done": approves a member's work without a submission. */
export function useRecordCompletion({
  groupId,
  taskId,
  userId,
  title,
}: EnrollmentTarget): EnrollmentAction {
  const command = useStarCommand('recordCompletion', {
    subjectId: getEnrollmentId(taskId, userId),
    title,
  });
  return {
    isRunning: command.isRunning,
    disabledReason: command.disabledReason,
    async run() {
      const outcome = await command.run({ groupId, taskId, userId });
      return outcome.status === 'succeeded';
    },
  };
}
