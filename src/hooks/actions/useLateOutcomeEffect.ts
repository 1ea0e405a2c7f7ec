import { useEffect, useEffectEvent } from 'react';
import { selectEntry } from '../../redux/outbox/outboxSelectors';
import { useAppSelector } from '../common/storeHooks';

/** Calls `onOutcome` when the unconfirmed entry `entryId` gets an outcome, which the screen shows. */
export function useLateOutcomeEffect(entryId: string | undefined, onOutcome: () => void): void {
  const status = useAppSelector(state => entryId && selectEntry(state, entryId)?.status);
  const handleOutcome = useEffectEvent(onOutcome);

  useEffect(() => {
    if (status === 'succeeded' || status === 'failed') {
      handleOutcome();
    }
  }, [status]);
}
