import {
  COMMAND_LIFETIME_MS,
  DomainError,
  hasErrorCode,
  isTransientError,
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

/** `entry.firstAttemptAt` is null on the first attempt. */
export async function sendCommandWithDeadline(
  services: Services,
  entry: CommandEntry,
): Promise<unknown> {
  try {
    return await attemptBeforeDeadline(services, entry);
  } catch (error) {
    const hasEarlierAttempt =
      entry.firstAttemptAt !== null || hasErrorCode(error, 'COMMAND_EXPIRED', 'REQUEST_ID_REUSED');
    if (!hasEarlierAttempt || isTransientError(error) || hasErrorCode(error, 'RATE_LIMITED')) {
      throw error;
    }
    // An earlier attempt may have committed, or may still be in flight. The receipt decides.
    const resolution = await services.commands.resolveCommand(entry.requestId);
    if (!resolution.isExecuted) {
      throw error;
    }
    return resolution.result;
  }
}
