import type { ReactElement } from 'react';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import { useProfile } from '../../../hooks/session/useProfile';
import { Avatar } from '../../ui/Avatar/Avatar';

/** The user's own avatar outside any group, in the color that they have in their oldest one. */
export function UserAvatar({ size }: { size: 'large' | 'huge' }): ReactElement {
  const { document: profile } = useProfile();
  const [oldestMembership] = [...useMyMemberships().documents].sort(
    (first, second) => first.joinedAt - second.joinedAt,
  );
  const colorIndex = profile ? (oldestMembership?.colorIndex ?? 0) : null;
  return <Avatar name={profile?.displayName ?? ''} colorIndex={colorIndex} size={size} />;
}
