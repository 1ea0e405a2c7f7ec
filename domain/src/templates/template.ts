import type { RewardFields } from '../rewards';
import type { Recurrence, SubtaskInput, TaskContent } from '../tasks';

export type GroupType = 'family' | 'flatShare' | 'club';
export type TemplateCategory = GroupType | 'children';

export interface TemplateSchedule extends Omit<Recurrence, 'timeZone'> {
  /** The deadline's hour of the day. */
  hour: number;
}

export interface TaskTemplateFields extends Pick<
  TaskContent,
  'title' | 'description' | 'emoji' | 'stars' | 'maxEnrollees' | 'photoRequired'
> {
  subtasks: SubtaskInput[];
  /** Null for a task that does not repeat. */
  schedule: TemplateSchedule | null;
}

export type RewardTemplateFields = Required<RewardFields>;
export type TemplateFields = TaskTemplateFields | RewardTemplateFields;

export interface Template<Fields extends TemplateFields> {
  id: string;
  /** The kinds of group that it is listed for. */
  categories: TemplateCategory[];
  /** A reward's are the input of `addReward`. A task's go through `buildTaskFromTemplate`. */
  fields: Fields;
}
