import {
  countTickedSubtasks,
  getEnrolleeState,
  listEnrolleeIds,
  listUnsubmittedUserIds,
  type Enrollment,
  type EnrollmentState,
  type SubmittedPhoto,
  type Task,
} from '@tallystar/domain';
import { useUserId } from '../../../../hooks/common/useUserId';
import { useQuery } from '../../../../hooks/data/useQuery';
import { useMembers, type MemberIdentity } from '../../../../hooks/groups/useMembers';
import { buildTaskProgressQuery } from '../../../../queries/enrollmentQueries';
import { useTaskEnrollments } from '../useTaskEnrollments';

export interface Enrollee extends MemberIdentity {
  id: string;
  state: EnrollmentState | null;
  enrollment: Enrollment | undefined;
  /** Null while the enrollee's progress is unknown, and for the user, who sees their checklist. */
  tickedCount: number | null;
  /** The proof of the latest submission, also after its rejection. */
  photos: SubmittedPhoto[];
}

/** The user, then the others in join order, so that a change of state moves no row. */
export function useEnrollees(task: Task): Enrollee[] {
  const myUserId = useUserId();
  const { getMember } = useMembers(task.groupId);
  const { getEnrollment } = useTaskEnrollments(task);
  const hasOthersProgress =
    task.subtasks.length > 0 && listUnsubmittedUserIds(task).some(userId => userId !== myUserId);
  const taskProgress = useQuery(
    hasOthersProgress ? buildTaskProgressQuery(task.groupId, task.id) : null,
  );

  function getTickedCount(userId: string): number | null {
    const { status, documents } = taskProgress;
    const entries = documents.filter(entry => entry.userId === userId);
    return status === 'ready' && userId !== myUserId ? countTickedSubtasks(task, entries) : null;
  }

  function getSortKey({ id, colorIndex }: Enrollee): number {
    return id === myUserId ? -1 : (colorIndex ?? 0);
  }

  return listEnrolleeIds(task)
    .map(id => {
      const state = getEnrolleeState(task, id);
      const enrollment = getEnrollment(id);
      const photos = enrollment?.submission?.photos ?? [];
      return { ...getMember(id), id, state, enrollment, tickedCount: getTickedCount(id), photos };
    })
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}
