import { getMembershipId, type UserNotification } from '@tallystar/domain';
import { useDocument } from '../data/useDocument';

/** Null while the actor's membership is loading, which a new member's notification can overtake. */
export function useActorName({ actorId, groupId, type }: UserNotification): string | null {
  const membershipId = actorId && getMembershipId(groupId, actorId);
  const { document: actor, status } = useDocument('memberships', membershipId, groupId);
  if (!actor) {
    return status === 'loading' ? null : 'Someone';
  }
  const isNameShown = actor.status === 'active' || type === 'memberJoined' || type === 'memberLeft';
  return (isNameShown && actor.displayName) || 'Former member';
}
