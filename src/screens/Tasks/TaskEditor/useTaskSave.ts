import {
  findEditTaskError,
  findOpenTaskLimitError,
  findTaskArchivedError,
  type DomainError,
  type ErrorCode,
  type Task,
  type TaskFields,
} from '@tallystar/domain';
import type { EditorSaveState } from '../../../components/forms/Editor/EditorSaveBar';
import { describeError } from '../../../errors/errorMessages';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useUserId } from '../../../hooks/common/useUserId';
import { useQuery } from '../../../hooks/data/useQuery';
import { useGroup } from '../../../hooks/groups/useGroup';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';
import { mergeTaskEdits, type TaskFormApi, type TaskFormValues } from './taskFormValues';

interface TaskSaveOptions {
  groupId: string;
  /** Null for a new task. */
  task: Task | null;
  initialFields: TaskFields;
  form: TaskFormApi;
  now: number;
}

interface TaskSave extends EditorSaveState {
  /** Resolves to the task's id, or to null when it was not saved. */
  saveFields(fields: TaskFields): Promise<string | null>;
  /** Set while the plan has no capacity for a new task. */
  planLimitError: DomainError | null;
}

const FIELD_NAMES_BY_ERROR_CODE: Partial<Record<ErrorCode, keyof TaskFormValues>> = {
  TASK_HAS_SUBMISSIONS: 'stars',
  CAPACITY_BELOW_ENROLLEES: 'maxEnrollees',
};

export function useTaskSave({
  groupId,
  task,
  initialFields,
  form,
  now,
}: TaskSaveOptions): TaskSave {
  const { group } = useGroup(groupId);
  const { documents: currentTasks } = useQuery(buildCurrentTasksQuery(groupId, useUserId()));
  const addTask = useCommand('addTask', { errorDisplay: 'inline' });
  const editTask = useCommand('editTask', { errorDisplay: 'inline' });
  const command = task ? editTask : addTask;

  // Once a request is sent, the count can include its own task, so only the server decides.
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const isLimitChecked = !task && !isSubmitting && !isSubmitSuccessful;
  const openTaskCount = currentTasks.filter(({ status }) => status === 'open').length;
  const planLimitError =
    isLimitChecked && group ? findOpenTaskLimitError(group, openTaskCount, now) : null;

  function getBlockingReason(): string | undefined {
    const archivedError = task && findTaskArchivedError(task);
    if (archivedError) {
      return describeError(archivedError);
    }
    return planLimitError ? 'Close another task first, or get Premium.' : undefined;
  }

  async function saveNewTask(fields: TaskFields): Promise<string | null> {
    const outcome = await addTask.run({ groupId, ...fields });
    return outcome.isSuccess ? outcome.result.taskId : null;
  }

  async function saveEdits(storedTask: Task, editedFields: TaskFields): Promise<string | null> {
    const fields = mergeTaskEdits(storedTask, initialFields, editedFields);
    const error = findEditTaskError(storedTask, fields);
    const fieldName = error && FIELD_NAMES_BY_ERROR_CODE[error.code];
    if (fieldName) {
      form.setError(fieldName, { message: describeError(error) });
      return null;
    }
    const { isSuccess } = await editTask.run({ groupId, taskId: storedTask.id, ...fields });
    return isSuccess ? storedTask.id : null;
  }

  return {
    saveFields: fields => (task ? saveEdits(task, fields) : saveNewTask(fields)),
    isSaving: command.isRunning,
    saveError: command.error,
    clearSaveError: command.clearError,
    planLimitError,
    blockingReason: getBlockingReason(),
  };
}
