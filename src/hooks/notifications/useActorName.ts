import { getMembershipId, type UserNotification } from '@tallystar/domain';
import { getActorName } from '../../format/getActorName';
import { useDocument } from '../data/useDocument';

/** Null while the actor's membership is loading, which a new member's notification can overtake. */
export function useActorName(notification: UserNotification): string | null {
  const { actorId, groupId } = notification;
  const membershipId = actorId && getMembershipId(groupId, actorId);
  const { document: actor, status } = useDocument('memberships', membershipId, groupId);
  return !actor && status === 'loading' ? null : getActorName(notification, actor);
}
