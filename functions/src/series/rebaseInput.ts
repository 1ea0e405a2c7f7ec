import { isDeepStrictEqual } from 'node:util';
import type { TaskContent } from '@tallystar/domain';
import { copyTaskContent, type ContentInput } from '../tasks/taskFields';

/** `target` with only those fields of `input` that the admin changed from `base`. */
export function rebaseInput(
  input: ContentInput,
  base: TaskContent,
  target: TaskContent,
): ContentInput {
  const changedEntries = Object.entries(input).filter(
    ([name, value]) => !isDeepStrictEqual(value, base[name as keyof TaskContent]),
  );
  return {
    ...copyTaskContent(target),
    ...Object.fromEntries(changedEntries),
    deadline: input.deadline,
    subtasks: input.subtasks,
    baseSubtasks: input.baseSubtasks ?? base.subtasks,
  };
}
