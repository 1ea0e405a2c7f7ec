import type { TaskSeries } from '@tallystar/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useSeriesActions } from '../../../components/series/SeriesActions/useSeriesActions';
import { TaskRow } from '../../../components/tasks/TaskRow/TaskRow';
import { ActionSheet } from '../../../components/ui/ActionSheet/ActionSheet';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { describeRecurrence, describeSeriesPause, joinDetails } from '../../../format';
import { describeAssignment } from '../../../format/formatEnrollees';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useMembers } from '../../../hooks/groups/useMembers';

export function SeriesRow({ series, now }: { series: TaskSeries; now: number }): ReactElement {
  const { groupId, currentTaskId: taskId, title } = series;
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const { getMember } = useMembers(groupId);
  const { seriesActions, seriesSheets } = useSeriesActions(series, now);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isPaused = series.status === 'paused';

  return (
    <>
      <TaskRow
        task={{ ...series, id: taskId }}
        details={joinDetails(
          isPaused ? describeSeriesPause(series, now) : describeRecurrence(series.recurrence),
          describeAssignment(series.assignment, userId => getMember(userId).name),
        )}
        detailsTone={isPaused ? 'warning' : 'secondary'}
        isDimmed={isPaused}
        action={
          <IconButton
            icon={Ellipsis}
            label={`Options for ${title}`}
            variant="subtle"
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={title}
        actions={[
          {
            label: 'Edit task',
            icon: Pencil,
            disabledReason: offlineReason,
            onPress: () => navigation.navigate('TaskEditor', { groupId, taskId }),
          },
          ...seriesActions,
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
      {seriesSheets}
    </>
  );
}
