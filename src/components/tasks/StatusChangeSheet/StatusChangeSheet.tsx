import type { CommandInput, DomainError } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useCommand } from '../../../hooks/actions/useCommand';
import { showToast } from '../../../toast/showToast';
import { CommandConfirmSheet } from '../../forms/CommandConfirmSheet/CommandConfirmSheet';
import { isPlanLimitError, PlanLimitNotice } from '../../plans/PlanLimitNotice/PlanLimitNotice';

const COMMAND_TEXTS = {
  closeTask: { title: 'Close this task?', confirmLabel: 'Close task', successTitle: 'Task closed' },
  reopenTask: {
    title: 'Reopen this task?',
    confirmLabel: 'Reopen task',
    successTitle: 'Task reopened',
  },
  archiveTask: {
    title: 'Archive this task?',
    confirmLabel: 'Archive task',
    successTitle: 'Task archived',
  },
  skipOccurrence: { title: 'Skip this one?', confirmLabel: 'Skip', successTitle: 'Skipped' },
  resumeSeries: {
    title: 'Resume repeating?',
    confirmLabel: 'Resume',
    successTitle: 'Repeating again',
  },
  endSeries: {
    title: 'Stop repeating?',
    confirmLabel: 'Stop repeating',
    successTitle: 'Stopped repeating',
  },
};

type StatusCommandName = keyof typeof COMMAND_TEXTS;

interface StatusChangeSheetProps {
  commandName: StatusCommandName;
  input: CommandInput<StatusCommandName>;
  message: string;
  /** A plan limit that is known before the command is sent. */
  knownLimitError?: DomainError | null;
  onClose(): void;
}

/** Confirms a change to the status of a task or series. It is open while it is mounted. */
export function StatusChangeSheet({
  commandName,
  input,
  message,
  knownLimitError,
  onClose,
}: StatusChangeSheetProps): ReactElement {
  const { title, confirmLabel, successTitle } = COMMAND_TEXTS[commandName];
  const command = useCommand(commandName, { errorDisplay: 'inline' });
  const limitError =
    command.error && isPlanLimitError(command.error) ? command.error : knownLimitError;

  async function changeStatus(): Promise<void> {
    const outcome = await command.run(input);
    if (outcome.isSuccess) {
      onClose();
      showToast({ tone: 'success', title: successTitle });
    }
  }

  return (
    <CommandConfirmSheet
      // PlanLimitNotice replaces the sheet's own error message.
      command={limitError ? { ...command, errorMessage: undefined } : command}
      title={title}
      message={message}
      confirmLabel={confirmLabel}
      isDestructive={commandName === 'archiveTask' || commandName === 'endSeries'}
      isConfirmDisabled={!!limitError}
      onConfirm={changeStatus}
      onClose={onClose}
    >
      {limitError && (
        <PlanLimitNotice groupId={input.groupId} error={limitError} onNavigate={onClose} />
      )}
    </CommandConfirmSheet>
  );
}
