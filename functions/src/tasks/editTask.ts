import {
  findAssignmentError,
  findEditTaskError,
  findTaskArchivedError,
  FIRST_ROTATION_INDEX,
  isFullyApproved,
  throwIfError,
  type EditTaskInput,
  type Task,
  type TaskSeries,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import {
  applyFinalEdit,
  applyOccurrenceEdit,
  applySeriesEdit,
  type OccurrenceState,
} from '../series/applySeriesEdit';
import { readSeriesState, saveSeries } from '../series/seriesDocuments';
import { startSeries } from '../series/startSeries';
import { applyTaskEdit } from './applyTaskEdit';
import { readEditEffects, writeEditEffects } from './editEffects';
import { notifyAboutTask } from './notifyAboutTask';
import type { RuleContext } from './ruleContext';
import { saveTaskUpdates } from './saveTaskUpdates';
import { readTask } from './taskDocuments';
import { parseSchedule } from './taskFields';

/** An earlier occurrence can still list a former member, whom the edit then removes. */
function assertValidAssignment(
  { group }: RuleContext,
  task: Task,
  { assignment = null }: EditTaskInput,
  hasRecurrence: boolean,
): void {
  const memberIds = [...group.memberIds, ...(task.assignment?.userIds ?? [])];
  throwIfError(findAssignmentError(assignment, hasRecurrence, { memberIds }));
}

async function editSingleTask(
  context: GroupCommandContext,
  storedTask: Task,
  input: EditTaskInput,
): Promise<void> {
  const schedule = input.recurrence ? parseSchedule(input.recurrence, input.deadline) : null;
  assertValidAssignment(context, storedTask, input, schedule !== null);
  throwIfError(findEditTaskError(storedTask, input));

  const task = applyTaskEdit(context, storedTask, input, FIRST_ROTATION_INDEX);
  const seriesFields = schedule && { seriesId: task.id, recurrence: schedule.recurrence };
  const edit = { storedTask, task: { ...task, ...seriesFields } };
  const effects = await readEditEffects(context, [edit], input);
  if (schedule) {
    await startSeries(context, edit, schedule);
  } else {
    await saveTaskUpdates(context, [edit]);
  }
  writeEditEffects(context, effects);
}

function applyEditInScope(
  context: RuleContext,
  state: OccurrenceState,
  input: EditTaskInput,
): OccurrenceState {
  const { task, series } = state;
  const isSeriesScope = input.scope !== 'occurrence';
  const isSeriesEdit = isSeriesScope && series.status !== 'ended';
  const removesRecurrence = isSeriesScope && input.recurrence === null;
  assertValidAssignment(context, task, input, !removesRecurrence);
  if (!isSeriesEdit || !isFullyApproved(task)) {
    throwIfError(findEditTaskError(task, input));
  }
  if (removesRecurrence) {
    return applyFinalEdit(context, state, input);
  }
  const schedule = parseSchedule(
    input.recurrence ?? task.recurrence ?? series.recurrence,
    input.deadline,
  );
  return isSeriesEdit
    ? applySeriesEdit(context, state, input, schedule)
    : applyOccurrenceEdit(context, state, input);
}

/** Includes those whose first turn is later than the newest occurrence. */
function listAddedAssigneeIds(storedSeries: TaskSeries, { assignment }: TaskSeries): string[] {
  return (
    assignment?.userIds.filter(userId => !storedSeries.assignment?.userIds.includes(userId)) ?? []
  );
}

async function editOccurrence(
  context: GroupCommandContext,
  storedTask: Task,
  input: EditTaskInput,
): Promise<void> {
  const storedState = await readSeriesState(context, storedTask.seriesId);
  const { task, ...state } = applyEditInScope(context, { ...storedState, task: storedTask }, input);

  const currentEdit = { storedTask: storedState.currentTask, task: state.currentTask };
  const earlierEdits = task.id === state.currentTask.id ? [] : [{ storedTask, task }];
  const edits = [...earlierEdits, currentEdit].filter(edit => edit.task !== edit.storedTask);
  const effects = await readEditEffects(context, edits, input);
  await saveSeries(context, storedState, state, earlierEdits);
  writeEditEffects(context, effects);
  notifyAboutTask(
    context,
    state.currentTask,
    listAddedAssigneeIds(storedState.series, state.series),
    { type: 'taskAssigned', actorId: context.userId },
  );
}

export async function editTask(context: GroupCommandContext, input: EditTaskInput): Promise<void> {
  const task = await readTask(context, input.taskId);
  throwIfError(findTaskArchivedError(task));

  await (task.recurrence
    ? editOccurrence(context, task, input)
    : editSingleTask(context, task, input));
}
