import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { predictTask, type EnrollmentCommandName, type Task } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { hasEntryType } from './outboxEntry';
import { selectOutboxEntries } from './outboxSelectors';

export interface OverlayCommand {
  name: EnrollmentCommandName;
  taskId: string;
  queuedAt: number;
}

/** The enrollment commands that the cache does not show yet. A change of status keeps its identity. */
export const selectOverlayCommands = createSelector(
  selectOutboxEntries,
  (entries): OverlayCommand[] =>
    entries
      .filter(entry => hasEntryType(entry, 'enrollment'))
      .filter(({ status }) => status !== 'failed')
      .map(({ content: { request }, queuedAt }) => ({
        name: request.name,
        taskId: request.input.taskId,
        queuedAt,
      })),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isDeepEqual } },
);

/** `task` as it will be once `commands` have run. Without one for it, it is the same object. */
export function applyOverlayCommands(task: Task, userId: string, commands: OverlayCommand[]): Task {
  return commands
    .filter(({ taskId }) => taskId === task.id)
    .reduce((currentTask, { name }) => predictTask(currentTask, userId, name), task);
}
