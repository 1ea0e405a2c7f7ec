import type { Membership } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { Avatar, type AvatarSize } from '../../ui/Avatar/Avatar';

interface MemberAvatarProps {
  member: Membership;
  size?: AvatarSize;
}

export function MemberAvatar({ member, size }: MemberAvatarProps): ReactElement {
  const { displayName, colorIndex, avatarEmoji } = member;
  return (
    <Avatar name={displayName} colorIndex={colorIndex} avatarEmoji={avatarEmoji} size={size} />
  );
}
