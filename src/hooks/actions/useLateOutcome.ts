import { useEffect, useEffectEvent } from 'react';
import { selectEntry } from '../../redux/outbox/outboxSelectors';
import { useAppSelector } from '../common/storeHooks';

/** Calls `onOutcome` when the unconfirmed entry `entryId` gets an outcome, which the screen shows. */
export function useLateOutcome(
  entryId: string | undefined,
  onOutcome: () => void,
): { hasLateSuccess: boolean } {
  const status = useAppSelector(state => entryId && selectEntry(state, entryId)?.status);
  const handleOutcome = useEffectEvent(onOutcome);

  useEffect(() => {
    if (status === 'succeeded' || status === 'failed') {
      handleOutcome();
    }
  }, [status]);

  return { hasLateSuccess: status === 'succeeded' };
}
