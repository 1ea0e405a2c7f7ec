import { MAX_SUBTASKS } from '@tallystar/domain';
import { useFieldArray } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { createClientId } from '../../services/createClientId';
import type { TaskFormApi, TaskFormValues } from './taskFormValues';

export interface SubtaskArray {
  /** One for each row. A key moves with its row. */
  rowKeys: string[];
  isFull: boolean;
  /** Inserts an empty row and focuses it. */
  insertSubtask(index: number): void;
  /** The Enter key: starts the next row, or ends the entry when the row at `index` is unused. */
  submitSubtask(index: number): void;
  moveSubtask(sourceIndex: number, targetIndex: number): void;
  removeSubtask(index: number): void;
  removeUnusedSubtasks(): void;
}

export function useSubtaskArray(form: TaskFormApi, storedSubtaskIds: string[]): SubtaskArray {
  const { fields, insert, move, remove } = useFieldArray({
    control: form.control,
    name: 'subtasks',
  });
  const isFull = fields.length >= MAX_SUBTASKS;

  // Removing a stored subtask deletes its ticks, so one without a title fails validation instead.
  function isSubtaskUnused({ id, title }: TaskFormValues['subtasks'][number]): boolean {
    return title.trim() === '' && !storedSubtaskIds.includes(id);
  }

  function insertSubtask(index: number): void {
    insert(
      index,
      { id: createClientId(), title: '', photoRequired: false },
      { focusName: `subtasks.${index}.title` },
    );
  }

  function submitSubtask(index: number): void {
    if (isSubtaskUnused(form.getValues(`subtasks.${index}`))) {
      remove(index);
    } else if (isFull) {
      Keyboard.dismiss();
    } else {
      insertSubtask(index + 1);
    }
  }

  function removeUnusedSubtasks(): void {
    remove(
      form
        .getValues('subtasks')
        .flatMap((subtask, index) => (isSubtaskUnused(subtask) ? [index] : [])),
    );
  }

  return {
    rowKeys: fields.map(({ id }) => id),
    isFull,
    insertSubtask,
    submitSubtask,
    moveSubtask: move,
    removeSubtask: remove,
    removeUnusedSubtasks,
  };
}
