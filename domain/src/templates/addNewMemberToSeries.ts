import { consumeTurn, setSeriesAssignment, type SeriesState } from '../series';
import {
  enrollPresentUsers,
  isAvailable,
  isSameAssignment,
  releaseEnrollees,
  type Assignment,
  type AvailabilityContext,
} from '../tasks';
import { SETUP_PERIOD_MS } from './groupSetup';

/** Work that is due today stays with its holder, who may have started it. */
function isCurrentTaskTransferable({ series, currentTask }: SeriesState, now: number): boolean {
  const { status, assignment, enrolledUserIds, dueDayStartAt } = currentTask;
  return (
    status === 'open' &&
    isSameAssignment(series.assignment, assignment) &&
    enrolledUserIds[0] === series.turnUserId &&
    now < (dueDayStartAt ?? 0)
  );
}

/** Makes the current turn that of `userId`, together with its work where that can be transferred. */
function transferCurrentTurn(
  { group, now }: AvailabilityContext,
  state: SeriesState,
  userId: string,
): SeriesState {
  const { currentTask } = state;
  const series = consumeTurn(state.series, [userId]);
  if (!isCurrentTaskTransferable(state, now) || !isAvailable(group, userId, currentTask.dueDay)) {
    return { series, currentTask };
  }
  const releasedTask = releaseEnrollees(currentTask, currentTask.enrolledUserIds);
  return { series, currentTask: enrollPresentUsers(releasedTask, [userId], group) };
}

function replaceAssignment(
  { series, currentTask }: SeriesState,
  assignment: Assignment,
): SeriesState {
  return {
    series: setSeriesAssignment(series, assignment),
    currentTask: isSameAssignment(series.assignment, currentTask.assignment)
      ? { ...currentTask, assignment }
      : currentTask,
  };
}

/**
 * Adds `userId` to a rotation with `includesNewMembers`, in join order. Within the setup period
 * they also get the current turn if `rotationOffset` selects them, as if they had joined earlier.
 */
export function addNewMemberToSeries(
  context: AvailabilityContext,
  state: SeriesState,
  userId: string,
  rotationOffset: number,
): SeriesState {
  const { memberIds } = context.group;
  const { includesNewMembers, assignment, createdAt } = state.series;
  const isNewMember = memberIds.includes(userId) && !assignment?.userIds.includes(userId);
  if (!includesNewMembers || assignment?.mode !== 'rotation' || !isNewMember) {
    return state;
  }

  const userIds = memberIds.filter(id => id === userId || assignment.userIds.includes(id));
  const result = replaceAssignment(state, { ...assignment, userIds });
  const rotationIndex = rotationOffset % userIds.length;
  const isInSetupPeriod = context.now - createdAt < SETUP_PERIOD_MS;
  if (!isInSetupPeriod || userIds[rotationIndex] !== userId) {
    return result;
  }
  // A skipped occurrence uses no turn, so `userId` gets the next one.
  return result.series.turnUserId === null
    ? { ...result, series: { ...result.series, rotationIndex } }
    : transferCurrentTurn(context, result, userId);
}
