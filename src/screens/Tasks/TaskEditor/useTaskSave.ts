import {
  findEditTaskError,
  findOpenTaskLimitError,
  findTaskArchivedError,
  type DomainError,
  type EditableTaskFields,
  type ErrorCode,
  type Group,
  type Task,
} from '@tallystar/domain';
import { useRef } from 'react';
import type { EditorSaveState } from '../../../components/forms/Editor/EditorSaveBar';
import { describeError } from '../../../errors/errorMessages';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useCreateCommand } from '../../../hooks/actions/useCreateCommand';
import { useUserId } from '../../../hooks/common/useUserId';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';
import {
  getEditableFields,
  mergeTaskEdits,
  type TaskFormApi,
  type TaskFormValues,
} from './taskFormValues';
import type { TaskEdit } from './useEditConfirmation';

interface TaskSaveOptions {
  group: Group;
  /** Null for a new task. */
  task: Task | null;
  initialFields: EditableTaskFields;
  form: TaskFormApi;
  now: number;
}

interface TaskSave extends EditorSaveState {
  /** Resolves to the task's id, or to null when it was not saved. */
  saveTask(edit: TaskEdit): Promise<string | null>;
  /** Set while the plan has no capacity for a new task. */
  planLimitError: DomainError | null;
}

const FIELD_NAMES_BY_ERROR_CODE: Partial<Record<ErrorCode, keyof TaskFormValues>> = {
  TASK_HAS_SUBMISSIONS: 'stars',
  CAPACITY_BELOW_ENROLLEES: 'maxEnrollees',
};

export function useTaskSave({ group, task, initialFields, form, now }: TaskSaveOptions): TaskSave {
  const groupId = group.id;
  const { documents: currentTasks } = useQuery(buildCurrentTasksQuery(groupId, useUserId()));
  const addTask = useCreateCommand(
    'addTask',
    (input, { taskId }) => ({ name: 'editTask', input: { ...input, taskId } }),
    { errorDisplay: 'inline' },
  );
  const editTask = useCommand('editTask', { errorDisplay: 'inline' });
  const command = task ? editTask : addTask;
  const mergeBaseRef = useRef(initialFields);

  // Once a request is sent, the count can include its own task, so only the server decides.
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const isLimitChecked =
    !task && !isSubmitting && !isSubmitSuccessful && !addTask.hasUnconfirmedSave;
  const openTaskCount = currentTasks.filter(({ status }) => status === 'open').length;
  const planLimitError = isLimitChecked ? findOpenTaskLimitError(group, openTaskCount, now) : null;

  function getBlockingReason(): string | undefined {
    const archivedError = task && findTaskArchivedError(task);
    if (archivedError) {
      return describeError(archivedError);
    }
    return planLimitError ? 'Close another task first, or get Premium.' : undefined;
  }

  async function saveNewTask(fields: EditableTaskFields): Promise<string | null> {
    const outcome = await addTask.run({ groupId, ...fields });
    return outcome.isSuccess ? outcome.result.taskId : null;
  }

  async function saveEdits(
    storedTask: Task,
    { fields: editedFields, ...options }: TaskEdit,
  ): Promise<string | null> {
    // An unconfirmed save may have changed `storedTask`, and its repetition needs the same input.
    if (editTask.error?.code !== 'OUTCOME_UNKNOWN' && !editTask.hasLateSuccess) {
      mergeBaseRef.current = getEditableFields(storedTask, group);
    }
    const fields = mergeTaskEdits(mergeBaseRef.current, initialFields, editedFields);
    const error = findEditTaskError(storedTask, fields);
    const fieldName = error && FIELD_NAMES_BY_ERROR_CODE[error.code];
    if (fieldName) {
      form.setError(fieldName, { message: describeError(error) });
      return null;
    }
    const { isSuccess } = await editTask.run({
      groupId,
      taskId: storedTask.id,
      ...fields,
      ...options,
      baseSubtasks: initialFields.subtasks,
    });
    return isSuccess ? storedTask.id : null;
  }

  return {
    saveTask: edit => (task ? saveEdits(task, edit) : saveNewTask(edit.fields)),
    command,
    planLimitError,
    blockingReason: getBlockingReason(),
  };
}
