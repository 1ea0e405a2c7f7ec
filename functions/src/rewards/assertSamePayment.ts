import { DomainError } from '@tallystar/domain';

interface Payment {
  groupId: string;
  rewardId: string;
  stars: number;
}

/**
 * A redemption's or contribution's id derives from its request, so that document still identifies
 * a repeated request after the receipt has expired.
 */
export function assertSamePayment(stored: Payment, requested: Payment, requestId: string): void {
  if (
    stored.groupId !== requested.groupId ||
    stored.rewardId !== requested.rewardId ||
    stored.stars !== requested.stars
  ) {
    throw new DomainError('REQUEST_ID_REUSED', `requestId=${requestId} made a different payment`);
  }
}
