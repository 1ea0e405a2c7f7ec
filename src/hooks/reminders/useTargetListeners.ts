import type { ReminderTarget } from '@tallystar/domain';
import { getTargetQuery } from '../../redux/reminders/reminderSelectors';
import { useQuery, type LoadState } from '../data/useQuery';
import { useMyMemberships } from '../groups/useMyMemberships';

/** Keeps the cached documents of `targets` and of their groups current. */
export function useTargetListeners(targets: ReminderTarget[]): LoadState {
  const memberships = useMyMemberships();
  const groupIds = memberships.documents.map(({ groupId }) => groupId);
  const readableTargets = targets.filter(({ groupId }) => groupIds.includes(groupId));
  useQuery<'groups'>(
    readableTargets.map(({ groupId }) => ({ collection: 'groups', groupId, documentId: groupId })),
  );
  const documents = useQuery(readableTargets.map(getTargetQuery));
  return memberships.status === 'ready' ? documents : memberships;
}
