import { predictTask, type EnrollmentCommandName, type Task } from '@tallystar/domain';
import { selectCachedDocument } from '../queryCache/queryCacheSelectors';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../store';
import { deleteEntries, discardEntry } from './discardEntry';
import { appendEntry } from './enqueueEntry';
import { applyOverlayCommands, selectOverlayCommands } from './enrollmentOverlay';
import type { CommandRequest, OutboxEntry } from './outboxEntry';
import { selectEntriesOfType, selectLatestEnrollmentEntry } from './outboxSelectors';

/** The command that undoes each command. */
const INVERSE_COMMANDS: Partial<Record<EnrollmentCommandName, EnrollmentCommandName>> = {
  enrollInTask: 'withdrawEnrollment',
  submitEnrollment: 'retractSubmission',
  completeTask: 'retractSubmission',
};

function isCancelledBy(entry: OutboxEntry<'enrollment'>, name: EnrollmentCommandName): boolean {
  return entry.firstAttemptAt === null && INVERSE_COMMANDS[entry.content.request.name] === name;
}

/** True when the task already shows the command's effect, as after the first tap of a double tap. */
function selectIsRedundant(state: RootState, name: EnrollmentCommandName, taskId: string): boolean {
  const cachedTask = selectCachedDocument(state, 'tasks', taskId);
  if (!cachedTask) {
    return false;
  }
  const userId = selectUserId(state);
  const shownTask = applyOverlayCommands(cachedTask, userId, selectOverlayCommands(state));
  return predictTask(shownTask, userId, name) === shownTask;
}

function deleteProgressEntries(taskId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const entries = selectEntriesOfType(getState(), 'tick', 'proofPhoto');
    return dispatch(
      deleteEntries(entries.filter(({ content }) => content.target.taskId === taskId)),
    );
  };
}

/**
 * Queues a change of the user's enrollment in `task`, or discards the unsent command that it undoes.
 * Resolves once that is stored on the device.
 */
export function enqueueEnrollmentCommand(
  name: EnrollmentCommandName,
  { groupId, id: taskId, title }: Pick<Task, 'groupId' | 'id' | 'title'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsRedundant(getState(), name, taskId)) {
      return;
    }
    const latestEntry = selectLatestEnrollmentEntry(getState(), taskId);
    if (latestEntry && isCancelledBy(latestEntry, name)) {
      await dispatch(discardEntry(latestEntry.id));
      return;
    }

    const request: CommandRequest<EnrollmentCommandName> =
      name === 'withdrawEnrollment'
        ? { name, input: { groupId, taskId, userId: selectUserId(getState()) } }
        : { name, input: { groupId, taskId } };
    await dispatch(appendEntry({ type: 'enrollment', request, title }));
    if (name === 'withdrawEnrollment') {
      await dispatch(deleteProgressEntries(taskId));
    }
  };
}
