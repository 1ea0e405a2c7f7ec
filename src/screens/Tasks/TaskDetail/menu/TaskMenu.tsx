import {
  findPendingSubmissionsError,
  findReopenTaskError,
  findSkipOccurrenceError,
  findTaskArchivedError,
  getRemainingCapacity,
  type DomainError,
} from '@tallystar/domain';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';
import { useSeriesActions } from '../../../../components/series/SeriesActions/useSeriesActions';
import { StatusChangeSheet } from '../../../../components/tasks/StatusChangeSheet/StatusChangeSheet';
import { ActionSheet, type SheetAction } from '../../../../components/ui/ActionSheet/ActionSheet';
import { IconButton } from '../../../../components/ui/IconButton/IconButton';
import { describeError } from '../../../../errors/errorMessages';
import { useAppNavigation } from '../../../../hooks/common/useAppNavigation';
import { useOfflineReason } from '../../../../hooks/common/useConnectivity';
import { useGroup } from '../../../../hooks/groups/useGroup';
import { useSeries } from '../../../../hooks/series/useSeries';
import type { TaskProps } from '../TaskProps';
import { RecordCompletionSheet } from './RecordCompletionSheet';
import { ReopenSheet } from './ReopenSheet';
import { describeArchiving, describeClosing, describeSkipping } from './statusConsequences';

type SheetName = 'menu' | 'recordCompletion' | 'skip' | 'close' | 'reopen' | 'archive';

export function TaskMenu({ task, now }: TaskProps): ReactElement {
  const { groupId, id: taskId } = task;
  const input = { groupId, taskId };
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const { group } = useGroup(groupId);
  const series = useSeries(task);
  const { seriesActions, seriesSheets } = useSeriesActions(series, now);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function getDisabledReason(ruleError?: DomainError | null): string | undefined {
    const error = findTaskArchivedError(task) ?? ruleError;
    return error ? describeError(error) : offlineReason;
  }

  const actions: (SheetAction | false)[] = [
    {
      label: 'Edit task',
      icon: Pencil,
      onPress: () => navigation.navigate('TaskEditor', input),
      disabledReason: getDisabledReason(),
    },
    getRemainingCapacity(task) > 0 && {
      label: 'Mark done for someone',
      icon: CircleCheck,
      onPress: () => setOpenSheet('recordCompletion'),
      disabledReason: getDisabledReason(),
    },
    !task.isSkipped &&
      !findSkipOccurrenceError(task) && {
        label: 'Skip this one',
        icon: SkipForward,
        onPress: () => setOpenSheet('skip'),
        disabledReason: getDisabledReason(),
      },
    ...seriesActions,
    {
      label: 'Duplicate task',
      icon: Copy,
      onPress: () => navigation.navigate('TaskEditor', { groupId, sourceTaskId: taskId }),
      disabledReason: offlineReason,
    },
    task.status === 'open'
      ? {
          label: 'Close task',
          icon: Lock,
          onPress: () => setOpenSheet('close'),
          disabledReason: getDisabledReason(),
        }
      : {
          label: 'Reopen task',
          icon: LockOpen,
          onPress: () => setOpenSheet('reopen'),
          // openTaskCount=0 leaves the plan limit to ReopenSheet, which offers Premium.
          disabledReason: getDisabledReason(group && findReopenTaskError(task, group, 0, now)),
        },
    {
      label: 'Archive task',
      icon: Archive,
      isDestructive: true,
      onPress: () => setOpenSheet('archive'),
      disabledReason: getDisabledReason(findPendingSubmissionsError(task)),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="Task options" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={task.title}
        actions={actions.filter(action => action !== false)}
        onClose={closeSheet}
      />
      {openSheet === 'recordCompletion' && (
        <RecordCompletionSheet task={task} onClose={closeSheet} />
      )}
      {openSheet === 'skip' && (
        <StatusChangeSheet
          commandName="skipOccurrence"
          input={input}
          message={describeSkipping(task)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'close' && (
        <StatusChangeSheet
          commandName="closeTask"
          input={input}
          message={describeClosing(task)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reopen' && <ReopenSheet task={task} now={now} onClose={closeSheet} />}
      {openSheet === 'archive' && (
        <StatusChangeSheet
          commandName="archiveTask"
          input={input}
          message={describeArchiving(task, series)}
          onClose={closeSheet}
        />
      )}
      {seriesSheets}
    </>
  );
}
