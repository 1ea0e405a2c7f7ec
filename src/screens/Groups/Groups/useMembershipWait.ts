import { useEffect, useEffectEvent, useState } from 'react';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';

const LISTENER_TIMEOUT_MS = 5000;

interface MembershipWait {
  isWaiting: boolean;
  waitForMembership(groupId: string): void;
}

/**
 * Calls `onFinish` once the user's memberships include the awaited group, or after a timeout. A
 * sheet that closed on the command's reply could reveal a list without the group.
 */
export function useMembershipWait(onFinish: (groupId: string) => void): MembershipWait {
  const [awaitedGroupId, setAwaitedGroupId] = useState<string | null>(null);
  const isWaiting = awaitedGroupId !== null;
  const isListed = useMyMemberships().documents.some(({ groupId }) => groupId === awaitedGroupId);
  const finishWait = useEffectEvent(() => {
    if (isWaiting) {
      setAwaitedGroupId(null);
      onFinish(awaitedGroupId);
    }
  });

  useEffect(() => {
    if (isListed) {
      finishWait();
    }
  }, [isListed]);

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    const timer = setTimeout(() => finishWait(), LISTENER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  return { isWaiting, waitForMembership: setAwaitedGroupId };
}
