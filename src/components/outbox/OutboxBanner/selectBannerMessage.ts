import { formatCount, joinDetails } from '../../../format';
import { isEntryPending, type OutboxEntry } from '../../../redux/outbox/outboxEntry';
import {
  selectUndismissedResults,
  selectUnsentEntries,
} from '../../../redux/outbox/outboxSelectors';
import { selectIsServerUnreachable } from '../../../redux/queryCache/queryCacheSelectors';
import { selectIsOnline } from '../../../redux/session/sessionSlice';
import type { RootState } from '../../../redux/store';

export const UNREACHABLE_MESSAGE = "Can't connect · May be out of date";

function formatEntryCount(entries: OutboxEntry[]): string {
  const noun = entries.every(({ content }) => content.type === 'message') ? 'message' : 'change';
  return formatCount(entries.length, noun);
}

/** A command that has been sent once may have gone through already. */
function describePendingEntries(entries: OutboxEntry[], unsentText: string): string {
  const isUnconfirmed = entries.every(({ firstAttemptAt }) => firstAttemptAt !== null);
  return `${formatEntryCount(entries)} ${isUnconfirmed ? 'not confirmed yet' : unsentText}`;
}

export function selectBannerMessage(state: RootState): string | null {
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
    return UNREACHABLE_MESSAGE;
  }
  if (pendingEntries.some(({ error }) => error)) {
    return describePendingEntries(pendingEntries, 'not sent yet');
  }
  return failedEntries.length > 0 && selectUndismissedResults(state).length === 0
    ? `${formatEntryCount(failedEntries)} didn't send`
    : null;
}
