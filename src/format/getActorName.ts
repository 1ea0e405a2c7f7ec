import type { Membership, UserNotification } from '@tallystar/domain';

/** How a notification names `actor`, the membership of its `actorId`. */
export function getActorName({ type }: UserNotification, actor: Membership | null): string {
  if (!actor) {
    return 'Someone';
  }
  const isNameShown = actor.status === 'active' || type === 'memberJoined' || type === 'memberLeft';
  return (isNameShown && actor.displayName) || 'Former member';
}
