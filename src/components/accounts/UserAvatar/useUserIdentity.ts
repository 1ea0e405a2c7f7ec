import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import { useProfile } from '../../../hooks/session/useProfile';
import type { AvatarIdentity } from '../../ui/Avatar/Avatar';

/** How the user appears outside any group, in the color that they have in their oldest one. */
export function useUserIdentity(): Required<AvatarIdentity> {
  const { document: profile } = useProfile();
  const [oldestMembership] = [...useMyMemberships().documents].sort(
    (first, second) => first.joinedAt - second.joinedAt,
  );
  return {
    name: profile?.displayName ?? '',
    colorIndex: profile ? (oldestMembership?.colorIndex ?? 0) : null,
    avatarEmoji: profile?.avatarEmoji ?? null,
  };
}
