import { MAX_SUBTASKS, type SubtaskInput } from '@tallystar/domain';
import { useFieldArray } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { createClientId } from '../../../services/common/createClientId';
import { USER_CHANGE_OPTIONS, type TaskFormApi, type TaskFormValues } from './taskFormValues';

export interface SubtaskArray {
  /** One for each row. A key moves with its row. */
  rowKeys: string[];
  isFull: boolean;
  /** Adds an empty row and focuses it. */
  appendSubtask(): void;
  /** Each further line of `text`, as in a pasted list, becomes a row of its own. */
  setSubtaskText(index: number, text: string): void;
  /** The Enter key: starts the next row, or ends the entry when the row at `index` is unused. */
  submitSubtask(index: number): void;
  moveSubtask(sourceIndex: number, targetIndex: number): void;
  removeSubtask(index: number): void;
  /** Puts a removed one of the stored subtasks back at its former index. */
  restoreSubtask(subtask: SubtaskInput): void;
  removeUnusedSubtasks(): void;
}

/** The bullet, number or checkbox at the start of a line in a pasted list. */
const LIST_MARKER = /^\s*(?:[-*•–]|\d{1,2}[.)])\s+(?:\[[ x]\]\s+)?/;

/** The lines past `maxLineCount` are joined to the last one, so that no text is lost. */
function splitLines(text: string, maxLineCount: number): string[] {
  if (!text.includes('\n')) {
    return [text];
  }
  const lines = text.split(/\s*\n\s*/).map(line => line.replace(LIST_MARKER, ''));
  const lastIndex = Math.min(lines.length, maxLineCount) - 1;
  return [...lines.slice(0, lastIndex), lines.slice(lastIndex).join(' ')];
}

export function useSubtaskArray(form: TaskFormApi, storedSubtasks: SubtaskInput[]): SubtaskArray {
  const { fields, insert, move, remove } = useFieldArray({
    control: form.control,
    name: 'subtasks',
  });
  const isFull = fields.length >= MAX_SUBTASKS;

  // A stored subtask can have ticks, so one without a title fails validation instead.
  function isSubtaskUnused({ id, title }: TaskFormValues['subtasks'][number]): boolean {
    return title.trim() === '' && !storedSubtasks.some(subtask => subtask.id === id);
  }

  function insertSubtasks(index: number, titles: string[]): void {
    insert(
      index,
      titles.map(title => ({ id: createClientId(), title, photoRequired: false })),
      { focusName: `subtasks.${index + titles.length - 1}.title` },
    );
  }

  function setSubtaskText(index: number, text: string): void {
    const [title = '', ...nextTitles] = splitLines(text, MAX_SUBTASKS - fields.length + 1);
    form.setValue(`subtasks.${index}.title`, title, USER_CHANGE_OPTIONS);
    if (nextTitles.length > 0) {
      insertSubtasks(index + 1, nextTitles);
    }
  }

  function submitSubtask(index: number): void {
    if (isSubtaskUnused(form.getValues(`subtasks.${index}`))) {
      remove(index);
    } else if (isFull) {
      Keyboard.dismiss();
    } else {
      insertSubtasks(index + 1, ['']);
    }
  }

  function restoreSubtask(subtask: SubtaskInput): void {
    const index = Math.min(storedSubtasks.indexOf(subtask), fields.length);
    insert(index, subtask, { shouldFocus: false });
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
    appendSubtask: () => insertSubtasks(fields.length, ['']),
    setSubtaskText,
    submitSubtask,
    moveSubtask: move,
    removeSubtask: remove,
    restoreSubtask,
    removeUnusedSubtasks,
  };
}
