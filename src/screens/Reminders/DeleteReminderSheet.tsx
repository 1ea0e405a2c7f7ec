import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction';
import { useOfflineReason } from '../../hooks/session/useConnectivity';
import { useServices } from '../../hooks/useServices';
import type { ReminderRow } from './listReminderRows';

interface DeleteReminderSheetProps {
  row: ReminderRow;
  onClose: () => void;
}

export function DeleteReminderSheet({ row, onClose }: DeleteReminderSheetProps): ReactElement {
  const { database } = useServices();
  const offlineReason = useOfflineReason();
  const deletion = useAsyncAction(
    async () => {
      await database.deleteReminder(row.reminder.id);
      onClose();
    },
    { errorDisplay: 'inline' },
  );

  return (
    <ConfirmSheet
      isVisible
      title="Delete reminder?"
      message={`This reminder for “${row.document.title}” won't ring again.`}
      confirmLabel="Delete"
      isDestructive
      isLoading={deletion.isRunning}
      isConfirmDisabled={offlineReason !== undefined}
      error={offlineReason ?? deletion.errorMessage}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
