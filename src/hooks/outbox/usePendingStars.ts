import { isEntryPending } from '../../redux/outbox/outboxEntry';
import { selectEntriesOfType } from '../../redux/outbox/outboxSelectors';
import type { RootState } from '../../redux/store';
import { useAppSelector } from '../common/storeHooks';

interface Payment {
  groupId: string;
  rewardId: string;
  stars: number;
}

/** Leaves out a payment whose control still shows its progress. */
function selectUnconfirmedPayments(state: RootState): Payment[] {
  return selectEntriesOfType(state, 'starCommand')
    .filter(entry => isEntryPending(entry) && !entry.isAwaited)
    .flatMap(({ content: { request } }): Payment[] => {
      if (request.name === 'redeemReward') {
        return [{ ...request.input, stars: request.input.expectedCost }];
      }
      return request.name === 'contributeStars' ? [request.input] : [];
    });
}

/** The stars that the user may have spent in a group, or on one reward, without knowing it yet. */
export function usePendingStars(groupId: string, rewardId?: string): number {
  return useAppSelector(state =>
    selectUnconfirmedPayments(state)
      .filter(payment => payment.groupId === groupId)
      .filter(payment => rewardId === undefined || payment.rewardId === rewardId)
      .reduce((total, { stars }) => total + stars, 0),
  );
}
