import { getMembershipId, type Membership, type UserNotification } from '@tallystar/domain';
import { getActorName } from '../../format/getActorName';
import { useDocument } from '../data/useDocument';

/**
 * Null while the actor's membership is loading, which a new member's notification can overtake.
 * A name in `members`, such as "Sam (2)", takes precedence over the stored one.
 */
export function useActorName(
  notification: UserNotification,
  members: Membership[] = [],
): string | null {
  const { actorId, groupId } = notification;
  const membershipId = actorId && getMembershipId(groupId, actorId);
  const { document: membership, status } = useDocument('memberships', membershipId, groupId);
  const actor = members.find(({ userId }) => userId === actorId) ?? membership;
  return !actor && status === 'loading' ? null : getActorName(notification, actor);
}
