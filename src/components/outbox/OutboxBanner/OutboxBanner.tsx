import type { ReactElement } from 'react';
import { formatCount, joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { isEntryPending, type OutboxEntry } from '../../../redux/outbox/outboxEntry';
import {
  selectUndismissedResults,
  selectUnsentEntries,
  selectUnsentEntryCount,
} from '../../../redux/outbox/outboxSelectors';
import { selectIsServerUnreachable } from '../../../redux/queryCache/queryCacheSelectors';
import { selectIsOnline } from '../../../redux/session/sessionSlice';
import type { RootState } from '../../../redux/store';
import { OfflineBanner } from '../../ui/OfflineBanner/OfflineBanner';

function formatEntryCount(entries: OutboxEntry[]): string {
  const noun = entries.every(({ content }) => content.type === 'message') ? 'message' : 'change';
  return formatCount(entries.length, noun);
}

/** A command that has been sent once may have gone through already. */
function describePendingEntries(entries: OutboxEntry[], unsentText: string): string {
  const isUnconfirmed = entries.every(({ firstAttemptAt }) => firstAttemptAt !== null);
  return `${formatEntryCount(entries)} ${isUnconfirmed ? 'not confirmed yet' : unsentText}`;
}

function selectBannerMessage(state: RootState): string | null {
  const entries = selectUnsentEntries(state).filter(({ isAwaited }) => !isAwaited);
  const pendingEntries = entries.filter(isEntryPending);
  const failedEntries = entries.filter(({ status }) => status === 'failed');

  if (!selectIsOnline(state)) {
    return joinDetails(
      'Offline',
      pendingEntries.length > 0 && describePendingEntries(pendingEntries, 'will send later'),
    );
  }
  if (selectIsServerUnreachable(state)) {
    return "Can't connect · May be out of date";
  }
  if (pendingEntries.some(({ error }) => error)) {
    return describePendingEntries(pendingEntries, 'not sent yet');
  }
  return failedEntries.length > 0 && selectUndismissedResults(state).length === 0
    ? `${formatEntryCount(failedEntries)} didn't send`
    : null;
}

/** Says that the app is offline, or that an outbox entry is stalled or has failed. */
export function OutboxBanner({ onOpenOutbox }: { onOpenOutbox?: () => void }): ReactElement | null {
  const message = useAppSelector(selectBannerMessage);
  const hasEntries = useAppSelector(state => selectUnsentEntryCount(state) > 0);
  return message === null ? null : (
    <OfflineBanner message={message} onPress={hasEntries ? onOpenOutbox : undefined} />
  );
}
