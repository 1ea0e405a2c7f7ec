import { getEnrolleeState, type Enrollment, type Task } from '@tallystar/domain';
import { useQuery } from '../../../hooks/data/useQuery';
import { useMyProgress } from '../../../hooks/enrollments/useMyProgress';
import { useOptimisticEnrollments } from '../../../hooks/enrollments/useOptimisticEnrollments';
import { buildTaskEnrollmentsQuery } from '../../../queries/enrollmentQueries';

interface TaskEnrollments {
  enrollments: Enrollment[];
  /** Undefined until a copy has arrived whose state agrees with the task. */
  getEnrollment(userId: string): Enrollment | undefined;
}

export function useTaskEnrollments(task: Task): TaskEnrollments {
  const { documents } = useQuery(buildTaskEnrollmentsQuery(task.groupId, task.id));
  // This copy is cached even for a task whose screen was never opened.
  const myEnrollment = useMyProgress(task.groupId, task).getEnrollment(task.id);
  const enrollments = useOptimisticEnrollments(
    task,
    myEnrollment
      ? [myEnrollment, ...documents.filter(({ id }) => id !== myEnrollment.id)]
      : documents,
  );

  return {
    enrollments,
    getEnrollment: userId =>
      enrollments.find(
        enrollment =>
          enrollment.userId === userId && enrollment.state === getEnrolleeState(task, userId),
      ),
  };
}
