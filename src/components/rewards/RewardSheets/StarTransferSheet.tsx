import type { CommandInput, DomainError, ErrorCode } from '@tallystar/domain';
import type { ReactElement, ReactNode } from 'react';
import { describeError } from '../../../errors/errorMessages';
import { useStarCommand } from '../../../hooks/actions/useStarCommand';
import { useHasRecentlyChanged } from '../../../hooks/ui/useHasRecentlyChanged';
import type { StarCommandName } from '../../../redux/outbox/outboxEntry';
import { showToast } from '../../../toast/showToast';
import { ConfirmSheet } from '../../ui/ConfirmSheet/ConfirmSheet';
import { TAP_GUARD_DURATION_MS } from '../../ui/TapGuard/TapGuard';

interface StarTransferSheetProps<Name extends StarCommandName> {
  commandName: Name;
  input: CommandInput<Name>;
  /** The reward or redemption whose stars move. */
  subject: { id: string; title: string };
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Why the transfer has become impossible since the sheet opened. */
  blockingReason?: string | null;
  /** Set it while a field of the sheet shows an error. */
  isInputInvalid?: boolean;
  onConfirm?(): void;
  onSuccess(): void;
  /** Called before `onClose` when the transfer has succeeded, or may have. */
  onSent?(): void;
  /** The sheet stays open and shows `error`. Not called for changed terms, which close it. */
  onError?(error: DomainError): void;
  onClose(): void;
  children?: ReactNode;
}

const CHANGED_TERMS_CODES: ErrorCode[] = ['COST_CHANGED', 'REWARD_CHANGED'];
/** Sending the command again would get the same error. */
const FINAL_ERROR_CODES: ErrorCode[] = [
  'FORBIDDEN',
  'GROUP_DELETING',
  'INSUFFICIENT_STARS',
  'NOT_ELIGIBLE',
  'NOT_FOUND',
  'OUT_OF_STOCK',
  'PREMIUM_REQUIRED',
  'REDEMPTION_SETTLED',
  'REWARD_ARCHIVED',
  'REWARD_EXPIRED',
  'REWARD_FUNDED',
];

/** Confirms and sends a command that moves stars. It is open while mounted. */
export function StarTransferSheet<Name extends StarCommandName>({
  commandName,
  input,
  subject,
  blockingReason,
  isInputInvalid = false,
  onConfirm,
  onSuccess,
  onSent,
  onError,
  ...sheetProps
}: StarTransferSheetProps<Name>): ReactElement {
  const transfer = useStarCommand(commandName, {
    subjectId: subject.id,
    title: subject.title,
    errorDisplay: 'inline',
  });
  const disabledReason = blockingReason ?? transfer.disabledReason;
  const hasFinalError = !!transfer.error && FINAL_ERROR_CODES.includes(transfer.error.code);
  // The second tap of a double tap must not confirm an amount that the user has not read.
  const hasTextChanged = useHasRecentlyChanged(
    `${sheetProps.message} ${sheetProps.confirmLabel}`,
    TAP_GUARD_DURATION_MS,
  );

  function handleCommandError(error: DomainError): void {
    if (CHANGED_TERMS_CODES.includes(error.code)) {
      // The sheet holds the outdated terms, and the screen behind it shows the current ones.
      showToast({ tone: 'warning', title: describeError(error) });
      sheetProps.onClose();
    } else {
      onError?.(error);
    }
  }

  async function sendTransfer(): Promise<void> {
    onConfirm?.();
    const outcome = await transfer.run(input);
    if (outcome.status === 'failed') {
      handleCommandError(outcome.error);
    }
    if (outcome.status === 'succeeded') {
      onSuccess();
    }
    if (outcome.status === 'succeeded' || outcome.status === 'unconfirmed') {
      onSent?.();
      sheetProps.onClose();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible
      cancelLabel={sheetProps.isDestructive ? 'Keep it' : 'Not now'}
      isLoading={transfer.isRunning}
      isConfirmDisabled={!!disabledReason || isInputInvalid || hasFinalError || hasTextChanged}
      error={disabledReason ?? transfer.errorMessage}
      onConfirm={sendTransfer}
    />
  );
}
