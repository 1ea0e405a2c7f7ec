import type { Task } from '@tallystar/domain';

export interface TaskProps {
  task: Task;
  now: number;
}
