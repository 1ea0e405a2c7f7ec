import {
  countTickedSubtasks,
  findEnrollError,
  findReplacedUserId,
  getEnrolleeState,
  getMissingRequirements,
  hasDeadlinePassed,
  isTaskMissed,
  moveEnrollee,
  type EnrollmentCommandName,
  type ProgressEntries,
  type Task,
} from '@tallystar/domain';
import { formatClockTime, formatCount, formatInlineDayLabel, joinDetails } from '../../../format';
import { describeEnrolleeResults, formatNames } from '../../../format/formatEnrollees';
import { isSameLocalDay } from '../../../format/isSameLocalDay';
import type { TextTone } from '../../../theme';

export interface TaskRowContext {
  userId: string;
  progress: ProgressEntries;
  pendingCommand: EnrollmentCommandName | null;
  isRejected: boolean;
  /** Whose turn follows, in a rotation. */
  nextUserId: string | undefined;
  /** Whether a heading above the row names its due day. */
  hasDayHeading: boolean;
  isPersonalList: boolean;
  isNarrow: boolean;
  getName(userId: string): string;
  now: number;
}

interface RowDetails {
  details: string;
  detailsTone: TextTone;
}

function describeDeadline(task: Task, { hasDayHeading, now }: TaskRowContext): string | null {
  const { deadline } = task;
  if (deadline === null) {
    return null;
  }
  const isDayKnown = hasDayHeading || isSameLocalDay(deadline, now);
  const time = isDayKnown ? formatClockTime(deadline) : formatInlineDayLabel(deadline, now);
  if (hasDeadlinePassed(task, now)) {
    return `was due ${time}`;
  }
  return isDayKnown ? `by ${time}` : time;
}

/** Distinguishes the occurrences of one series in a row that shows no deadline. */
function describeOccurrenceDay(
  { recurrence, deadline }: Task,
  { hasDayHeading, now }: TaskRowContext,
): string | null {
  return !recurrence || deadline === null || hasDayHeading || isSameLocalDay(deadline, now)
    ? null
    : `for ${formatInlineDayLabel(deadline, now)}`;
}

function describeWorkInProgress(task: Task, context: TaskRowContext): string | null {
  const { userId, progress, pendingCommand, isRejected } = context;
  if (pendingCommand === 'enrollInTask') {
    return 'spot not confirmed yet';
  }
  if (isRejected) {
    return 'sent back';
  }
  if (task.offeredUserIds.includes(userId)) {
    return 'you asked for help';
  }
  const { untickedCount, missingPhotoSubtaskIds } = getMissingRequirements(task, progress);
  if (untickedCount === 0 && missingPhotoSubtaskIds.length > 0) {
    return 'photo needed';
  }
  if (task.subtasks.length > 0) {
    return `${countTickedSubtasks(task, progress)} of ${task.subtasks.length} done`;
  }
  if (task.assignment?.mode === 'rotation') {
    return 'your turn';
  }
  const isOwnershipImplied = context.isPersonalList || (task.assignment && task.deadline !== null);
  return isOwnershipImplied ? null : 'yours';
}

function describeVacantTask(task: Task, { getName, now }: TaskRowContext): string | null {
  if (task.absentUserIds.length > 0) {
    return `${formatNames(task.absentUserIds, getName)} away`;
  }
  if (task.status === 'archived') {
    return 'archived';
  }
  if (task.isSkipped) {
    return 'skipped';
  }
  if (isTaskMissed(task, now)) {
    return 'missed';
  }
  if (task.status === 'closed') {
    return 'closed';
  }
  return task.assignment ? 'nobody on it' : null;
}

/** For a user who is not enrolled in `task`. */
function describeOthers(task: Task, context: TaskRowContext): string | null {
  const { userId, nextUserId, isPersonalList, getName, now } = context;
  const canEnroll = !findEnrollError(task, userId, now);
  const offeringUserId = findReplacedUserId(task);
  const [turnUserId] = task.assignment?.mode === 'rotation' ? task.enrolledUserIds : [];
  if (canEnroll && offeringUserId) {
    return `${getName(offeringUserId)} asks for help`;
  }
  if (turnUserId) {
    const turn = `${getName(turnUserId)}'s turn`;
    return nextUserId
      ? `${turn}, ${nextUserId === userId ? 'you' : getName(nextUserId)} next`
      : turn;
  }
  const results = describeEnrolleeResults(task, getName) || describeVacantTask(task, context);
  if (results && !isPersonalList) {
    return results;
  }
  if (task.subtasks.length > 0) {
    return formatCount(task.subtasks.length, 'subtask');
  }
  return isPersonalList ? null : 'anyone';
}

/** The second line of a row: when the task is due, and who has finished it. */
export function describeTaskRow(task: Task, context: TaskRowContext): RowDetails {
  const { userId, pendingCommand, isRejected, isPersonalList, getName, now } = context;
  const otherResults = isPersonalList
    ? ''
    : describeEnrolleeResults(moveEnrollee(task, { userId, state: 'withdrawn' }), getName);
  const occurrenceDay = describeOccurrenceDay(task, context);

  switch (getEnrolleeState(task, userId)) {
    case 'approved':
      return {
        details: joinDetails(occurrenceDay, 'earned', otherResults),
        detailsTone: 'secondary',
      };
    case 'submitted': {
      // A second line would move the next row at each tick.
      const pendingStatus = context.isNarrow ? 'waiting' : 'waiting for approval';
      // Without `approvalRequired`, this state also lies between the reply and the listener's update.
      const sentStatus = task.approvalRequired ? pendingStatus : 'submitted';
      const status = pendingCommand ? 'waiting to send' : sentStatus;
      return {
        details: joinDetails(occurrenceDay, status, otherResults),
        detailsTone: 'secondary',
      };
    }
    case 'missed':
      return {
        details: joinDetails(occurrenceDay, 'you missed it', otherResults),
        detailsTone: 'secondary',
      };
    case 'enrolled':
      return {
        details: joinDetails(
          describeDeadline(task, context),
          describeWorkInProgress(task, context),
          otherResults,
        ),
        detailsTone: isRejected || hasDeadlinePassed(task, now) ? 'danger' : 'secondary',
      };
    case null: {
      const isUnfinished = task.status === 'open' || task.enrolledUserIds.length > 0;
      // Under a day heading, the names matter more than the time of someone else's work.
      const hasDeadlineText = isUnfinished && !(context.hasDayHeading && otherResults !== '');
      return {
        details: joinDetails(
          hasDeadlineText ? describeDeadline(task, context) : occurrenceDay,
          describeOthers(task, context),
        ),
        detailsTone: 'secondary',
      };
    }
  }
}
