import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { describeEntryOutcome } from '../../../hooks/outbox/describeEntryStatus';
import { selectUnsentEntries } from '../../../redux/outbox/outboxSelectors';

/** Names the enclosing user's oldest failed outbox entry until it is retried or discarded. */
export function FailedEntriesNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const entry = useAppSelector(selectUnsentEntries).find(({ status }) => status === 'failed');
  if (!entry) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title={describeEntryOutcome(entry)}
      action={{ label: 'See why', onPress: () => navigation.navigate('Outbox') }}
    />
  );
}
