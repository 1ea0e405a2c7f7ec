import {
  canRevokeOwnApproval,
  findApproval,
  getEnrolleeState,
  TASK_PHOTO_SUBTASK_ID,
  type EnrollmentCommandName,
  type ProgressEntries,
  type Task,
} from '@tallystar/domain';
import { showToast } from '../../toast/showToast';
import { useUserId } from '../common/useUserId';
import { useMyProgress } from '../enrollments/useMyProgress';
import { useRevokeApproval } from '../ledger/useRevokeApproval';
import { useEnrollmentActions } from '../outbox/useEnrollmentActions';
import { getCompletionStatus, type CompletionStatus } from './completionStatus';
import { useHaptics } from './useHaptics';
import { useProgressWriter } from './useProgressWriter';

interface TaskCompletion {
  status: CompletionStatus | null;
  progress: ProgressEntries;
  /** The user's newest command for the task that the server has not confirmed. */
  pendingCommand: EnrollmentCommandName | null;
  isRejected: boolean;
  canUndo: boolean;
  isUndoing: boolean;
  completeTask(): void;
  completeWithPhoto(fileName: string): void;
  /** Discards an unsent completion, retracts a pending one or revokes an automatic approval. */
  undoCompletion(): void;
}

/** `task` includes the user's unconfirmed commands, as `useOptimisticTasks` returns it. */
export function useTaskCompletion(task: Task, now: number): TaskCompletion {
  const { groupId, id: taskId, title } = task;
  const userId = useUserId();
  const playFeedback = useHaptics();
  const { getProgress, getEnrollment } = useMyProgress(groupId, [task]);
  const progress = getProgress(taskId);
  const { attachPhoto } = useProgressWriter(task);
  const { enroll, complete, retract, pendingCommand } = useEnrollmentActions(task);
  const revocation = useRevokeApproval({ groupId, taskId, userId, title });
  const status = getCompletionStatus(task, userId, progress, now);

  function completeTask(): void {
    playFeedback('success');
    void complete();
  }

  async function completeWithPhoto(fileName: string): Promise<void> {
    // Only an enrollee may upload proof.
    const isEnrolled = getEnrolleeState(task, userId) !== null || (await enroll());
    if (isEnrolled && (await attachPhoto(TASK_PHOTO_SUBTASK_ID, fileName))) {
      completeTask();
    }
  }

  function undoCompletion(): void {
    const approval = findApproval(task, userId);
    playFeedback('selection');
    if (!approval) {
      void retract();
    } else if (revocation.disabledReason) {
      showToast({ tone: 'warning', title: revocation.disabledReason });
    } else {
      void revocation.run(approval.submissionNumber);
    }
  }

  return {
    status,
    progress,
    pendingCommand,
    isRejected: Boolean(getEnrollment(taskId)?.rejectReason),
    canUndo: status === 'submitted' || canRevokeOwnApproval(task, userId, now),
    isUndoing: revocation.isRunning,
    completeTask,
    completeWithPhoto,
    undoCompletion,
  };
}
