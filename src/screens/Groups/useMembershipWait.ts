import { useEffect, useEffectEvent, useState } from 'react';
import { useMyMemberships } from '../../hooks/groups/useMyMemberships';

interface MembershipWait {
  isWaiting: boolean;
  waitForMembership(groupId: string): void;
}

/**
 * Calls `onListed` once the user's memberships include the awaited group. A command's reply can
 * precede that, and a sheet that closed on the reply would reveal a list without the group.
 */
export function useMembershipWait(onListed: () => void): MembershipWait {
  const [awaitedGroupId, setAwaitedGroupId] = useState<string | null>(null);
  const isListed = useMyMemberships().documents.some(({ groupId }) => groupId === awaitedGroupId);
  const handleListed = useEffectEvent(onListed);

  useEffect(() => {
    if (isListed) {
      setAwaitedGroupId(null);
      handleListed();
    }
  }, [isListed]);

  return { isWaiting: awaitedGroupId !== null, waitForMembership: setAwaitedGroupId };
}
