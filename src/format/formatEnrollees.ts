import type { Assignment, TaskEnrollees } from '@tallystar/domain';

type GetLabel = (userId: string) => string;

const MAX_NAMED_COUNT = 2;

/** "Leo", "Leo and Mia" or "3 people". */
export function formatNames(userIds: string[], getLabel: GetLabel): string {
  return userIds.length > MAX_NAMED_COUNT
    ? `${userIds.length} people`
    : userIds.map(getLabel).join(' and ');
}

/** "Leo done, Mia to go" or "12 people done, 3 missed". Empty without enrollees. */
export function describeEnrolleeResults(enrollees: TaskEnrollees, getLabel: GetLabel): string {
  return [
    { userIds: enrollees.approvedUserIds, result: 'done' },
    { userIds: enrollees.submittedUserIds, result: 'submitted' },
    { userIds: enrollees.enrolledUserIds, result: 'to go' },
    { userIds: enrollees.missedUserIds, result: 'missed' },
  ]
    .filter(({ userIds }) => userIds.length > 0)
    .map(({ userIds, result }, index) => {
      const isCountOnly = index > 0 && userIds.length > MAX_NAMED_COUNT;
      return `${isCountOnly ? userIds.length : formatNames(userIds, getLabel)} ${result}`;
    })
    .join(', ');
}

/** "anyone", "Leo and Mia" or "3 people, in turns". */
export function describeAssignment(assignment: Assignment | null, getLabel: GetLabel): string {
  if (assignment === null) {
    return 'anyone';
  }
  const { mode, userIds } = assignment;
  const names = formatNames(userIds, getLabel);
  return mode === 'rotation' && userIds.length > 1 ? `${names}, in turns` : names;
}
