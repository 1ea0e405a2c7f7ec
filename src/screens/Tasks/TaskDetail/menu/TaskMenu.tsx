import {
  findPendingSubmissionsError,
  findTaskArchivedError,
  findTaskAvailabilityError,
  type DomainError,
} from '@tallystar/domain';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../../../components/ui/ActionSheet/ActionSheet';
import { IconButton } from '../../../../components/ui/IconButton/IconButton';
import { describeError } from '../../../../errors/errorMessages';
import { useAppNavigation } from '../../../../hooks/common/useAppNavigation';
import { useOfflineReason } from '../../../../hooks/common/useConnectivity';
import type { TaskProps } from '../TaskProps';
import { ReopenSheet } from './ReopenSheet';
import { StatusChangeSheet } from './StatusChangeSheet';
import { describeArchiving, describeClosing } from './statusConsequences';

export function TaskMenu({ task, now }: TaskProps): ReactElement {
  const { groupId, id: taskId } = task;
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const [openSheet, setOpenSheet] = useState<'menu' | 'close' | 'reopen' | 'archive' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function getAvailability(ruleError: DomainError | null): Partial<SheetAction> {
    const error = findTaskArchivedError(task) ?? ruleError;
    const description = error ? describeError(error) : offlineReason;
    return { description, disabled: description !== undefined };
  }

  const actions: SheetAction[] = [
    {
      label: 'Edit task',
      icon: Pencil,
      onPress: () => navigation.navigate('TaskEditor', { groupId, taskId }),
      ...getAvailability(null),
    },
    {
      label: 'Duplicate task',
      icon: Copy,
      onPress: () => navigation.navigate('TaskEditor', { groupId, sourceTaskId: taskId }),
      description: offlineReason,
      disabled: offlineReason !== undefined,
    },
    task.status === 'open'
      ? {
          label: 'Close task',
          icon: Lock,
          onPress: () => setOpenSheet('close'),
          ...getAvailability(null),
        }
      : {
          label: 'Reopen task',
          icon: LockOpen,
          onPress: () => setOpenSheet('reopen'),
          ...getAvailability(findTaskAvailabilityError(task, now)),
        },
    {
      label: 'Archive task',
      icon: Archive,
      isDestructive: true,
      onPress: () => setOpenSheet('archive'),
      ...getAvailability(findPendingSubmissionsError(task)),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="Task options" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={task.title}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'close' && (
        <StatusChangeSheet
          commandName="closeTask"
          task={task}
          message={describeClosing(task)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reopen' && <ReopenSheet task={task} now={now} onClose={closeSheet} />}
      {openSheet === 'archive' && (
        <StatusChangeSheet
          commandName="archiveTask"
          task={task}
          message={describeArchiving(task)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
