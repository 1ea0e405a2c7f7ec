import {
  getMembershipId,
  isMembershipEndNotification,
  numberMemberName,
  type UserNotification,
} from '@tallystar/domain';
import { getActorName } from '../../format/getActorName';
import { buildActiveMembersQuery } from '../../queries/groupQueries';
import { useDocument } from '../data/useDocument';
import { useQuery } from '../data/useQuery';

/**
 * The actor's name as the group's screens show it, such as "Sam (2)". Null while the member list or
 * the actor's membership is loading: a new member's notification can arrive before either.
 */
export function useActorName(notification: UserNotification): string | null {
  const { groupId } = notification;
  const actorId = isMembershipEndNotification(notification) ? null : notification.actorId;
  const membership = useDocument(
    'memberships',
    actorId && getMembershipId(groupId, actorId),
    groupId,
  );
  const members = useQuery(actorId ? buildActiveMembersQuery(groupId) : null);

  if (membership.status === 'loading' || members.status === 'loading') {
    return null;
  }
  const actor = membership.document && numberMemberName(membership.document, members.documents);
  return getActorName(notification, actor);
}
