import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { describeEntry } from '../../../hooks/outbox/describeEntry';
import { selectUnsentEntries } from '../../../redux/outbox/outboxSelectors';

/** Names the enclosing user's oldest failed outbox entry until they have dealt with it. */
export function FailedEntriesNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const entry = useAppSelector(selectUnsentEntries).find(({ status }) => status === 'failed');
  if (!entry) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title={`${describeEntry(entry)} didn't go through`}
      action={{ label: 'See why', onPress: () => navigation.navigate('Outbox') }}
    />
  );
}
