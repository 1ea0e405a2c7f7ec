import type { CommandInput, DomainError } from '@tallystar/domain';
import type { ReactElement, ReactNode } from 'react';
import { useStarTransfer } from '../../hooks/actions/useStarTransfer';
import type { StarCommandName } from '../../redux/slices/starTransfersSlice';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { showToast } from '../Toast/showToast';

interface StarTransferSheetProps<Name extends StarCommandName> {
  commandName: Name;
  input: CommandInput<Name>;
  /** The reward or redemption whose stars move. */
  subject: { id: string; title: string };
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  successToast: Omit<Parameters<typeof showToast>[0], 'tone'>;
  onConfirm?(): void;
  /** Called before `onClose` when the transfer has succeeded, or may have. */
  onSent?(): void;
  /** The sheet stays open and shows `error`. */
  onRefused?(error: DomainError): void;
  onClose(): void;
  children?: ReactNode;
}

/** Confirms and sends a command that moves stars. It is open while mounted. */
export function StarTransferSheet<Name extends StarCommandName>({
  commandName,
  input,
  subject,
  successToast,
  onConfirm,
  onSent,
  onRefused,
  ...sheetProps
}: StarTransferSheetProps<Name>): ReactElement {
  const transfer = useStarTransfer(commandName, {
    subjectId: subject.id,
    title: subject.title,
    errorDisplay: 'inline',
  });

  async function sendTransfer(): Promise<void> {
    onConfirm?.();
    const outcome = await transfer.run(input);
    if (outcome.status === 'refused') {
      onRefused?.(outcome.error);
    }
    if (outcome.status === 'succeeded') {
      showToast({ tone: 'success', ...successToast });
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
      isConfirmDisabled={!!transfer.disabledReason}
      error={transfer.disabledReason ?? transfer.errorMessage}
      onConfirm={sendTransfer}
    />
  );
}
