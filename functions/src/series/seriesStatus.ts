import type { TaskSeries } from '@tallystar/domain';

export type StatusFields = Pick<TaskSeries, 'status' | 'pauseReason' | 'resumeAt'>;

export const RUNNING_FIELDS: StatusFields = {
  status: 'running',
  pauseReason: null,
  resumeAt: null,
};
export const ENDED_FIELDS: StatusFields = { status: 'ended', pauseReason: null, resumeAt: null };
export const PLAN_LIMIT_FIELDS: StatusFields = {
  status: 'paused',
  pauseReason: 'planLimit',
  resumeAt: null,
};
