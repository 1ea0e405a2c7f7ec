import { getDisplayedStars, isTaskMissed, type Task } from '@tallystar/domain';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../../format';
import { useUserId } from '../../../hooks/common/useUserId';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useNextTurnUserId } from '../../../hooks/series/useNextTurnUserId';
import type { CompletionStatus } from '../../../hooks/tasks/completionStatus';
import { useTaskCompletion } from '../../../hooks/tasks/useTaskCompletion';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useStyles } from '../../../theme';
import { usePhotoPrompt } from '../../media/PhotoPrompt/usePhotoPrompt';
import { AppText } from '../../ui/AppText/AppText';
import { NonShrinkingView } from '../../ui/NonShrinkingView/NonShrinkingView';
import { EditableChecklist } from '../Checklist/EditableChecklist';
import { CompletionCircle } from '../CompletionCircle/CompletionCircle';
import { TaskRow } from '../TaskRow/TaskRow';
import { buildStyles } from './CompletableTaskRow.styles';
import { describeTaskRow } from './describeTaskRow';
import { TaskParticipants } from './TaskParticipants';

interface CompletableTaskRowProps {
  /** Includes the user's unconfirmed commands, as `useOptimisticTasks` returns it. */
  task: Task;
  now: number;
  /** Whether a heading above the row names its due day. */
  hasDayHeading?: boolean;
  /** For a list of the user's own day, whose rows omit the other enrollees' results. */
  isPersonalList?: boolean;
  /** For a list that covers several groups. */
  groupName?: string;
  unreadCount?: number;
  /** Called on each tap of the circle, so that the list can keep the row in position. */
  onCirclePress?(task: Task): void;
}

/** A task row whose circle finishes the user's work. It has state, so key it by the task's id. */
export const CompletableTaskRow = memo(function CompletableTaskRow({
  task,
  now,
  hasDayHeading = false,
  isPersonalList = false,
  groupName,
  unreadCount,
  onCirclePress,
}: CompletableTaskRowProps): ReactElement {
  const styles = useStyles(buildStyles);
  const userId = useUserId();
  const isNarrow = useIsNarrowWindow();
  const { getMember } = useMembers(task.groupId);
  const nextUserId = useNextTurnUserId(task);
  const { status, progress, pendingCommand, isRejected, ...completion } = useTaskCompletion(
    task,
    now,
  );
  const { takePhoto, promptSheet } = usePhotoPrompt();
  const [isExpanded, setIsExpanded] = useState(false);

  const { details, detailsTone } = describeTaskRow(task, {
    userId,
    progress,
    pendingCommand,
    isRejected,
    nextUserId,
    hasDayHeading,
    isPersonalList,
    isNarrow,
    getName: id => getMember(id).name,
    now,
  });

  const pressHandlers: Record<CompletionStatus, () => void> = {
    needsChecklist: () => setIsExpanded(!isExpanded),
    needsPhoto: () => takePhoto(completion.completeWithPhoto),
    ready: completion.completeTask,
    submitted: completion.undoCompletion,
    approved: completion.undoCompletion,
  };

  return (
    <View>
      <NonShrinkingView>
        <TaskRow
          task={task}
          stars={getDisplayedStars(task, userId)}
          details={joinDetails(groupName, details)}
          detailsTone={detailsTone}
          isDimmed={task.isSkipped || isTaskMissed(task, now)}
          unreadCount={unreadCount}
          trailing={status === null && <TaskParticipants task={task} now={now} />}
          action={
            status !== null && (
              <CompletionCircle
                taskTitle={task.title}
                status={status}
                isExpanded={isExpanded}
                isLoading={completion.isUndoing}
                disabled={status === 'approved' && !completion.canUndo}
                onPress={() => {
                  onCirclePress?.(task);
                  pressHandlers[status]();
                }}
              />
            )
          }
        />
      </NonShrinkingView>
      {isExpanded && (status === 'needsChecklist' || status === 'ready') && (
        <View style={styles.checklist}>
          <EditableChecklist task={task} hasOptionalPhoto={false} />
          {status === 'ready' && (
            <AppText variant="captionStrong" tone="primary" isCentered style={styles.readyHint}>
              All ticked. Tap the circle to finish.
            </AppText>
          )}
        </View>
      )}
      {promptSheet}
    </View>
  );
});
