import { getEnrolleeState, type Enrollment, type Task } from '@tallystar/domain';
import { useQuery, type QueryState } from '../../../hooks/data/useQuery';
import { useMyProgress } from '../../../hooks/enrollments/useMyProgress';
import { buildTaskEnrollmentsQuery } from '../../../queries/enrollmentQueries';

interface TaskEnrollments extends QueryState<Enrollment> {
  /** Undefined until a copy has arrived whose state agrees with the task. */
  getEnrollment(userId: string): Enrollment | undefined;
}

export function useTaskEnrollments(task: Task): TaskEnrollments {
  const query = useQuery(buildTaskEnrollmentsQuery(task.groupId, task.id));
  // This copy is cached even for a task whose screen was never opened.
  const myEnrollment = useMyProgress(task.groupId).getEnrollment(task.id);
  const enrollments = myEnrollment ? [myEnrollment, ...query.documents] : query.documents;

  return {
    ...query,
    getEnrollment: userId =>
      enrollments.find(
        enrollment =>
          enrollment.userId === userId && enrollment.state === getEnrolleeState(task, userId),
      ),
  };
}
