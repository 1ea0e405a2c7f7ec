import {
  COMMAND_LIFETIME_MS,
  DomainError,
  hasErrorCode,
  isTransientError,
  RECEIPT_LIFETIME_MS,
} from '@tallystar/domain';
import type { Services } from '../../services/Services';
import type { CommandEntryType, OutboxEntry } from './outboxEntry';

type CommandEntry = OutboxEntry<CommandEntryType>;

export function sendCommand(
  { commands }: Services,
  { content: { request }, requestId }: CommandEntry,
): Promise<unknown> {
  return commands.runCommand(request.name, request.input, requestId);
}

function attemptBeforeDeadline(
  { commands }: Services,
  { content: { request }, requestId, queuedAt }: CommandEntry,
): Promise<unknown> {
  const now = Date.now();
  // The absolute value also ends the attempts when the clock has been set back.
  if (Math.abs(now - queuedAt) >= COMMAND_LIFETIME_MS) {
    throw new DomainError('COMMAND_EXPIRED', `queuedAt=${queuedAt} has expired at now=${now}`);
  }
  return commands.runCommand(
    request.name,
    request.input,
    requestId,
    queuedAt + COMMAND_LIFETIME_MS,
  );
}

/** Resolves to the result in the command's receipt, and throws `error` if it has none. */
async function readReceipt(
  { commands }: Services,
  { requestId }: CommandEntry,
  error: unknown,
): Promise<unknown> {
  const resolution = await commands.resolveCommand(requestId);
  if (!resolution.isExecuted) {
    throw error;
  }
  return resolution.result;
}

/** `entry.firstAttemptAt` is null on the first attempt. */
export async function sendCommandWithDeadline(
  services: Services,
  entry: CommandEntry,
): Promise<unknown> {
  const { firstAttemptAt } = entry;
  if (firstAttemptAt !== null && Date.now() - firstAttemptAt >= RECEIPT_LIFETIME_MS) {
    const message = `firstAttemptAt=${firstAttemptAt} is older than a receipt's lifetime`;
    return readReceipt(services, entry, new DomainError('RECEIPT_EXPIRED', message));
  }
  try {
    return await attemptBeforeDeadline(services, entry);
  } catch (error) {
    const hasEarlierAttempt =
      firstAttemptAt !== null || hasErrorCode(error, 'COMMAND_EXPIRED', 'REQUEST_ID_REUSED');
    if (!hasEarlierAttempt || isTransientError(error) || hasErrorCode(error, 'RATE_LIMITED')) {
      throw error;
    }
    // An earlier attempt may have committed, or may still be in flight.
    return readReceipt(services, entry, error);
  }
}
