import { MAX_BATCH_DECISIONS, type SubmittedEnrollment } from '@tallystar/domain';
import { describeError } from '../../../errors/errorMessages';
import { formatCount } from '../../../format';
import { useStarCommand } from '../../../hooks/actions/useStarCommand';
import { showToast } from '../../../toast/showToast';

export interface BatchApprovalProps {
  groupId: string;
  /** The pending submissions that this admin may decide. */
  enrollments: SubmittedEnrollment[];
  onApproved(enrollments: SubmittedEnrollment[]): void;
}

interface BatchApproval {
  run(): Promise<void>;
  isRunning: boolean;
  disabledReason: string | undefined;
}

function buildSubject(enrollments: SubmittedEnrollment[]): { subjectId: string[]; title: string } {
  return {
    subjectId: enrollments.map(({ id }) => id),
    title: formatCount(enrollments.length, 'task'),
  };
}

/** Approves `enrollments`, in as many commands as the batch limit requires. */
export function useBatchApproval({
  groupId,
  enrollments,
  onApproved,
}: BatchApprovalProps): BatchApproval {
  const command = useStarCommand('approveEnrollments', buildSubject(enrollments));

  async function approveBatch(batch: SubmittedEnrollment[]): Promise<boolean> {
    const decisions = batch.map(({ taskId, userId, submissionNumber }) => ({
      taskId,
      userId,
      submissionNumber,
    }));
    const outcome = await command.run({ groupId, decisions }, buildSubject(batch));
    if (outcome.status !== 'succeeded') {
      return false;
    }
    const { errorCodes } = outcome.result;
    onApproved(batch.filter((_enrollment, index) => errorCodes[index] === null));
    const failureCodes = errorCodes.filter(code => code !== null);
    if (failureCodes[0]) {
      showToast({
        tone: 'warning',
        title: `${formatCount(failureCodes.length, "task wasn't", "tasks weren't")} approved`,
        message: describeError({ code: failureCodes[0] }),
      });
    }
    return true;
  }

  return {
    isRunning: command.isRunning,
    disabledReason: command.disabledReason,
    async run() {
      for (let index = 0; index < enrollments.length; index += MAX_BATCH_DECISIONS) {
        const isConfirmed = await approveBatch(
          enrollments.slice(index, index + MAX_BATCH_DECISIONS),
        );
        if (!isConfirmed) {
          return;
        }
      }
    },
  };
}
