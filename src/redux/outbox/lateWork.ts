import type { ErrorCode, TaskInput } from '@tallystar/domain';
import type { RootState } from '../store';
import { listDependents } from './listDependents';
import { hasEntryType, REQUESTED_STATES, type OutboxEntry } from './outboxEntry';
import { selectEntriesOfType, selectOutboxEntries } from './outboxSelectors';

const LATE_ERROR_CODES: ErrorCode[] = [
  'TASK_NOT_OPEN',
  'DEADLINE_PASSED',
  'TASK_FULL',
  'NOT_ENROLLED',
];

/** The task that the user finished, if `entry` failed because it had closed or filled meanwhile. */
export function selectLateWork(state: RootState, entry: OutboxEntry): TaskInput | null {
  if (entry.status !== 'failed' || !LATE_ERROR_CODES.some(code => code === entry.error?.code)) {
    return null;
  }
  const lastRequest = [entry, ...listDependents(selectOutboxEntries(state), entry)]
    .filter(failedEntry => hasEntryType(failedEntry, 'enrollment'))
    .at(-1)?.content.request;
  return lastRequest && REQUESTED_STATES[lastRequest.name] === 'submitted'
    ? lastRequest.input
    : null;
}

/** The `requestTaskCredit` for `taskId` that is pending, or whose late success is undismissed. */
export function selectCreditRequest(state: RootState, taskId: string): OutboxEntry | undefined {
  return selectEntriesOfType(state, 'command').find(
    ({ status, content: { request } }) =>
      status !== 'failed' &&
      request.name === 'requestTaskCredit' &&
      request.input.taskId === taskId,
  );
}
