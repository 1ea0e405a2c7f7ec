import type { RewardFields } from '../rewards';
import type { TaskFields } from '../tasks';

export type TemplateCategory = 'family' | 'flatShare' | 'club';

export type TaskTemplateFields = Required<Omit<TaskFields, 'recurrence'>>;
export type RewardTemplateFields = Required<RewardFields>;
export type TemplateFields = TaskTemplateFields | RewardTemplateFields;

export interface Template<Fields extends TemplateFields> {
  id: string;
  /** The kinds of group that it is listed for. */
  categories: TemplateCategory[];
  /** With a `groupId`, the complete input of `addTask` or `addReward`. */
  fields: Fields;
}
