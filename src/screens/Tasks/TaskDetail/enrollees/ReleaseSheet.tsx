import type { Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { CommandConfirmSheet } from '../../../../components/forms/CommandConfirmSheet/CommandConfirmSheet';
import { useCommand } from '../../../../hooks/actions/useCommand';
import { describeVacatedCapacity } from '../menu/statusConsequences';
import type { Enrollee } from './useEnrollees';

interface ReleaseSheetProps {
  task: Task;
  enrollee: Enrollee;
  onClose(): void;
}

export function ReleaseSheet({ task, enrollee, onClose }: ReleaseSheetProps): ReactElement {
  const command = useCommand('withdrawEnrollment', { errorDisplay: 'inline' });

  async function releaseEnrollee(): Promise<void> {
    const { isSuccess } = await command.run({
      groupId: task.groupId,
      taskId: task.id,
      userId: enrollee.id,
    });
    if (isSuccess) {
      onClose();
    }
  }

  return (
    <CommandConfirmSheet
      command={command}
      title={`Release ${enrollee.name}?`}
      message={`Their ticks and photos will be cleared. ${describeVacatedCapacity(task)}`}
      confirmLabel="Release"
      isDestructive
      onConfirm={releaseEnrollee}
      onClose={onClose}
    />
  );
}
