import {
  countTickedSubtasks,
  getEnrolleeState,
  type Enrollment,
  type EnrollmentState,
  type SubmittedPhoto,
  type Task,
} from '@tallystar/domain';
import { useUserId } from '../../../../hooks/common/useUserId';
import { useQuery } from '../../../../hooks/data/useQuery';
import { useMyProgress } from '../../../../hooks/enrollments/useMyProgress';
import { useMembers, type MemberIdentity } from '../../../../hooks/groups/useMembers';
import { buildTaskProgressQuery } from '../../../../queries/enrollmentQueries';
import { useTaskEnrollments } from '../useTaskEnrollments';

export interface Enrollee extends MemberIdentity {
  id: string;
  state: EnrollmentState | null;
  enrollment: Enrollment | undefined;
  /** Null while the enrollee's progress is unknown. */
  tickedCount: number | null;
  /** The proof of a pending or approved submission. */
  photos: SubmittedPhoto[];
}

/** Pending submissions first, then work in progress, then approved work. */
export function useEnrollees(task: Task): Enrollee[] {
  const myUserId = useUserId();
  const { getMember } = useMembers(task.groupId);
  const { getEnrollment } = useTaskEnrollments(task);
  const myProgress = useMyProgress(task.groupId);
  const hasOthersProgress =
    task.subtasks.length > 0 && task.enrolledUserIds.some(userId => userId !== myUserId);
  const taskProgress = useQuery(
    hasOthersProgress ? buildTaskProgressQuery(task.groupId, task.id) : null,
  );

  function getTickedCount(userId: string): number | null {
    const isMine = userId === myUserId;
    const { status } = isMine ? myProgress : taskProgress;
    const entries = isMine
      ? myProgress.getProgress(task.id)
      : taskProgress.documents.filter(entry => entry.userId === userId);
    return status === 'ready' ? countTickedSubtasks(task, entries) : null;
  }

  return [...task.submittedUserIds, ...task.enrolledUserIds, ...task.approvedUserIds].map(id => {
    const state = getEnrolleeState(task, id);
    const enrollment = getEnrollment(id);
    const photos = state === 'enrolled' ? [] : (enrollment?.submission?.photos ?? []);
    return { ...getMember(id), id, state, enrollment, tickedCount: getTickedCount(id), photos };
  });
}
