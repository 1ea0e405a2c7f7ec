import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/common/storeHooks';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import { earningsSeen, selectSeenTotals } from '../../../redux/today/seenEarningsSlice';

export interface GroupEarnings {
  groupId: string;
  /** Net of reversals and deductions, and always positive. */
  stars: number;
  /** The ledger rows that `stars` covers. */
  firstSequence: number;
  lastSequence: number;
}

/**
 * The stars that the user has earned since this hook was last mounted. A change that arrives while
 * `isPaused` is marked as seen without updating the result.
 */
export function useNewEarnings(isPaused: boolean): GroupEarnings[] {
  const dispatch = useAppDispatch();
  const [initialTotals] = useState(useAppSelector(selectSeenTotals));
  const memberships = useMyMemberships().documents;
  const [previousMemberships, setPreviousMemberships] = useState(memberships);
  const [displayedMemberships, setDisplayedMemberships] = useState(memberships);
  if (previousMemberships !== memberships) {
    setPreviousMemberships(memberships);
    if (!isPaused) {
      setDisplayedMemberships(memberships);
    }
  }

  useEffect(() => {
    dispatch(earningsSeen(memberships));
  }, [dispatch, memberships]);

  return displayedMemberships
    .map(membership => {
      const seenTotals = initialTotals[membership.groupId] ?? membership;
      return {
        groupId: membership.groupId,
        stars: membership.earnedStars - seenTotals.earnedStars,
        firstSequence: seenTotals.ledgerEntryCount + 1,
        lastSequence: membership.ledgerEntryCount,
      };
    })
    .filter(({ stars }) => stars > 0);
}
