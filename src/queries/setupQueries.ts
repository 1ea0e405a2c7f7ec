import type { DocumentQuery } from '../services/database/DocumentQuery';

/** Empty only if the group has never had a task. */
export function buildAnyTaskQuery(groupId: string): DocumentQuery<'tasks'> {
  return { collection: 'tasks', groupId, limit: 1 };
}

/** Empty only if the group has never had a reward. */
export function buildAnyRewardQuery(groupId: string): DocumentQuery<'rewards'> {
  return { collection: 'rewards', groupId, limit: 1 };
}
