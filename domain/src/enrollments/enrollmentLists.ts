import type { Enrollment, EnrollmentEvent, Submission } from './enrollment';

export interface SubmittedEnrollment extends Enrollment {
  submission: Submission;
  submittedAt: number;
}

export interface TaskHistoryEvent extends EnrollmentEvent {
  id: string;
  /** The enrollee, who is not the actor of a decision. */
  userId: string;
}

function isSubmitted(enrollment: Enrollment): enrollment is SubmittedEnrollment {
  return enrollment.state === 'submitted';
}

export function getSubmissionId({ id, submissionNumber }: SubmittedEnrollment): string {
  return `${id}_${submissionNumber}`;
}

export function listSubmissionsOldestFirst(enrollments: Enrollment[]): SubmittedEnrollment[] {
  return enrollments
    .filter(isSubmitted)
    .sort((first, second) => first.submittedAt - second.submittedAt);
}

/** Newest first. */
export function listRejections({ history }: Enrollment): EnrollmentEvent[] {
  return history.filter(({ type }) => type === 'rejected').reverse();
}

/** The events of all of a task's enrollments, newest first. */
export function listTaskHistory(enrollments: Enrollment[]): TaskHistoryEvent[] {
  return (
    enrollments
      .flatMap(({ history, userId }) =>
        history.map(event => ({
          ...event,
          id: `${userId}_${event.submissionNumber}_${event.type}`,
          userId,
        })),
      )
      // A submission and its automatic approval have the same `at`, and the sort is stable.
      .reverse()
      .sort((first, second) => second.at - first.at)
  );
}
