import { setSeriesAssignment, type SeriesState } from '../series';
import { isSameAssignment } from '../tasks';

/** Gives `userId` the last turn of a rotation with `includesNewMembers`. The current turn stays. */
export function addNewMemberToSeries(state: SeriesState, userId: string): SeriesState {
  const { series, currentTask } = state;
  if (
    !series.includesNewMembers ||
    series.assignment?.mode !== 'rotation' ||
    series.assignment.userIds.includes(userId)
  ) {
    return state;
  }
  const assignment = { ...series.assignment, userIds: [...series.assignment.userIds, userId] };
  return {
    series: setSeriesAssignment(series, assignment),
    currentTask: isSameAssignment(series.assignment, currentTask.assignment)
      ? { ...currentTask, assignment }
      : currentTask,
  };
}
