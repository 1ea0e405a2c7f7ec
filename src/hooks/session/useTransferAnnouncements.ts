import { useEffect } from 'react';
import { describeError } from '../../errors/errorMessages';
import {
  selectStarTransfers,
  type StarCommandName,
} from '../../redux/starTransfers/starTransfersSlice';
import { removeTransfer } from '../../redux/starTransfers/starTransferThunks';
import { showToast } from '../../toast/showToast';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useIsInForeground } from '../common/useIsInForeground';

/** A toast replaces the one before it, so several outcomes are shown in turn. */
const ANNOUNCEMENT_DURATION_MS = 4000;

const TRANSFER_NOUNS: Record<StarCommandName, string> = {
  approveEnrollment: 'Your approval of',
  redeemReward: 'Your redemption of',
  contributeStars: 'Your contribution to',
  cancelRedemption: 'The refund for',
  archiveReward: 'Archiving',
};

/** Tells the user the outcome of each star transfer that a retry has resolved. */
export function useTransferAnnouncements(): void {
  const dispatch = useAppDispatch();
  const isInForeground = useIsInForeground();
  const transfer = useAppSelector(state =>
    selectStarTransfers(state).find(({ status }) => status === 'resolved'),
  );

  useEffect(() => {
    if (!transfer || !isInForeground) {
      return;
    }
    const subject = `${TRANSFER_NOUNS[transfer.name]} “${transfer.title}”`;
    showToast(
      transfer.error
        ? {
            tone: 'danger',
            title: `${subject} didn't go through`,
            message: describeError(transfer.error),
          }
        : { tone: 'success', title: `${subject} went through` },
    );
    const timer = setTimeout(() => dispatch(removeTransfer(transfer.id)), ANNOUNCEMENT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isInForeground, transfer]);
}
