import type { ReactElement } from 'react';
import { Avatar, type AvatarSize } from '../../ui/Avatar/Avatar';
import { useUserIdentity } from './useUserIdentity';

export function UserAvatar({ size }: { size: AvatarSize }): ReactElement {
  const identity = useUserIdentity();
  return <Avatar {...identity} size={size} />;
}
