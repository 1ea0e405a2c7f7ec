import { countTickedSubtasks, hasDeadlinePassed, type Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { ProgressRing } from '../../../components/ui/ProgressRing/ProgressRing';
import { formatInlineDayAndTime, joinDetails } from '../../../format';
import { truncateText } from '../../../format/truncateText';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useMyProgress } from '../../../hooks/enrollments/useMyProgress';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useStyles } from '../../../theme';
import { buildStyles } from './UpNextCard.styles';

interface UpNextCardProps {
  task: Task;
  now: number;
}

const MAX_NAME_LENGTH = 20;

function describeDeadline(task: Task, now: number): string {
  if (task.deadline === null) {
    return 'no deadline';
  }
  const time = formatInlineDayAndTime(task.deadline, now);
  return hasDeadlinePassed(task, now) ? `was due ${time}` : `due ${time}`;
}

export function UpNextCard({ task, now }: UpNextCardProps): ReactElement | null {
  const { id: taskId, groupId } = task;
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const { group } = useGroup(groupId);
  const myProgress = useMyProgress(groupId, task);
  if (!group || group.isDeleting) {
    return null;
  }

  return (
    <Card variant="tint" contentStyle={styles.content}>
      <View style={styles.details}>
        <AppText role="heading" variant="overline" tone="onTint">
          Up next
        </AppText>
        <AppText variant="heading" tone="onTint" numberOfLines={2}>
          {task.title}
        </AppText>
        <AppText tone="onTint">
          {joinDetails(truncateText(group.name, MAX_NAME_LENGTH), describeDeadline(task, now))}
        </AppText>
        <Button
          label="Continue"
          accessibilityLabel={`Continue ${task.title}`}
          size="small"
          onPress={() => navigation.navigate('TaskDetail', { groupId, taskId })}
          style={styles.button}
        />
      </View>
      {task.subtasks.length > 0 && myProgress.status === 'ready' ? (
        <ProgressRing
          completedCount={countTickedSubtasks(task, myProgress.getProgress(taskId))}
          totalCount={task.subtasks.length}
        />
      ) : (
        <EmojiTile emoji={task.emoji} size="large" variant="surface" />
      )}
    </Card>
  );
}
