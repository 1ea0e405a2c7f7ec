import {
  applyRetraction,
  applySubmission,
  buildNewEnrollment,
  buildSubmission,
  type Enrollment,
  type ProgressEntries,
  type Task,
} from '@tallystar/domain';
import { useMemo } from 'react';
import { selectOverlayCommands, type OverlayCommand } from '../../redux/outbox/enrollmentOverlay';
import { REQUESTED_STATES } from '../../redux/outbox/outboxEntry';
import { useAppSelector } from '../common/storeHooks';
import { useUserId } from '../common/useUserId';
import { useMyProgress } from './useMyProgress';

function predictEnrollment(
  enrollment: Enrollment,
  { name, queuedAt }: OverlayCommand,
  task: Task,
  progress: ProgressEntries,
): Enrollment {
  if (enrollment.state === REQUESTED_STATES[name] || enrollment.state === 'approved') {
    return enrollment;
  }
  switch (name) {
    case 'enrollInTask':
      return buildNewEnrollment(task, enrollment.userId, queuedAt, enrollment);
    case 'withdrawEnrollment':
      return { ...enrollment, state: 'withdrawn' };
    case 'submitEnrollment':
    case 'completeTask':
      return applySubmission(enrollment, buildSubmission(task, progress, queuedAt), queuedAt);
    case 'retractSubmission':
      return applyRetraction(enrollment, queuedAt);
  }
}

/** The `enrollments` of `task`, with the user's unconfirmed commands applied to their own. */
export function useOptimisticEnrollments(task: Task, enrollments: Enrollment[]): Enrollment[] {
  const userId = useUserId();
  const allCommands = useAppSelector(selectOverlayCommands);
  const { getProgress } = useMyProgress(task.groupId, task);

  return useMemo(() => {
    const commands = allCommands.filter(({ taskId }) => taskId === task.id);
    const [firstCommand] = commands;
    if (!firstCommand) {
      return enrollments;
    }
    const ownEnrollment = commands.reduce(
      (enrollment, command) => predictEnrollment(enrollment, command, task, getProgress(task.id)),
      enrollments.find(enrollment => enrollment.userId === userId) ??
        buildNewEnrollment(task, userId, firstCommand.queuedAt),
    );
    return [ownEnrollment, ...enrollments.filter(enrollment => enrollment.userId !== userId)];
  }, [allCommands, enrollments, getProgress, task, userId]);
}
