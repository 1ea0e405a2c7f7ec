import type { DomainError, Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { SaveErrorNotice } from '../../../../components/forms/SaveErrorNotice/SaveErrorNotice';
import { ConfirmSheet } from '../../../../components/ui/ConfirmSheet/ConfirmSheet';
import { useCommand } from '../../../../hooks/actions/useCommand';
import { useOfflineReason } from '../../../../hooks/common/useConnectivity';
import { showToast } from '../../../../toast/showToast';

const COMMAND_TEXTS = {
  closeTask: { verb: 'Close', successTitle: 'Task closed' },
  reopenTask: { verb: 'Reopen', successTitle: 'Task reopened' },
  archiveTask: { verb: 'Archive', successTitle: 'Task archived' },
};

interface StatusChangeSheetProps {
  commandName: keyof typeof COMMAND_TEXTS;
  task: Task;
  message: string;
  /** A plan limit that is known before the command is sent. */
  knownLimitError?: DomainError | null;
  onClose(): void;
}

export function StatusChangeSheet({
  commandName,
  task,
  message,
  knownLimitError,
  onClose,
}: StatusChangeSheetProps): ReactElement {
  const { groupId, id: taskId } = task;
  const { verb, successTitle } = COMMAND_TEXTS[commandName];
  const command = useCommand(commandName, { errorDisplay: 'inline' });
  const offlineReason = useOfflineReason();
  const error = command.error ?? knownLimitError;

  async function changeStatus(): Promise<void> {
    const outcome = await command.run({ groupId, taskId });
    if (outcome.isSuccess) {
      onClose();
      showToast({ tone: 'success', title: successTitle });
    }
  }

  return (
    <ConfirmSheet
      isVisible
      title={`${verb} this task?`}
      message={message}
      confirmLabel={`${verb} task`}
      isDestructive={commandName === 'archiveTask'}
      isLoading={command.isRunning}
      isConfirmDisabled={!!offlineReason || !!knownLimitError}
      error={offlineReason}
      onConfirm={changeStatus}
      onClose={onClose}
    >
      {error && <SaveErrorNotice groupId={groupId} error={error} onNavigate={onClose} />}
    </ConfirmSheet>
  );
}
