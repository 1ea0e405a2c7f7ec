import type { ReactElement } from 'react';
import { CommandConfirmSheet } from '../../../components/forms/CommandConfirmSheet/CommandConfirmSheet';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
import type { ReminderRow } from './useReminderRows';

interface DeleteReminderSheetProps {
  row: ReminderRow;
  onClose: () => void;
}

export function DeleteReminderSheet({ row, onClose }: DeleteReminderSheetProps): ReactElement {
  const { database } = useServices();
  const deletion = useAsyncAction(
    async () => {
      await database.deleteReminder(row.reminder.id);
      onClose();
    },
    { errorDisplay: 'inline' },
  );

  return (
    <CommandConfirmSheet
      command={deletion}
      title="Delete reminder?"
      message={`This reminder for “${row.document.title}” won't ring again.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
