import { getRemainingCapacity, listEnrolleeIds, type Task } from '@tallystar/domain';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText/AppText';
import { AvatarStack } from '../../../../components/ui/AvatarStack/AvatarStack';
import { Notice } from '../../../../components/ui/Notice/Notice';
import { formatCount, joinDetails } from '../../../../format';
import { formatNames } from '../../../../format/formatEnrollees';
import { useUserId } from '../../../../hooks/common/useUserId';
import { useMembers } from '../../../../hooks/groups/useMembers';
import { useEnrollmentActions } from '../../../../hooks/outbox/useEnrollmentActions';
import { useStyles } from '../../../../theme';
import { buildStyles } from './EnrolleeSummary.styles';

const MAX_AVATAR_COUNT = 4;

function describeCapacity(task: Task): string {
  const remainingCapacity = getRemainingCapacity(task);
  return remainingCapacity > 0 ? `${formatCount(remainingCapacity, 'spot')} left` : 'no spots left';
}

/** Who has a spot and how many remain. For an assigned task, only what its rows do not show. */
export function EnrolleeSummary({ task }: { task: Task }): ReactElement | null {
  const { assignment, absentUserIds, status } = task;
  const styles = useStyles(buildStyles);
  const userId = useUserId();
  const { getMember } = useMembers(task.groupId);
  const { pendingCommand } = useEnrollmentActions(task);
  const enrolleeIds = listEnrolleeIds(task);
  // The user comes first: "You and Leo".
  const namedIds = assignment
    ? []
    : [...enrolleeIds.filter(id => id === userId), ...enrolleeIds.filter(id => id !== userId)];
  // `EnrollmentStatus` reports the user's own absence.
  const otherAbsentIds = absentUserIds.filter(id => id !== userId);
  const summary = joinDetails(
    enrolleeIds.length === 0 &&
      !task.isSkipped &&
      (assignment ? 'Nobody has this one' : 'Nobody enrolled'),
    formatNames(namedIds, id => getMember(id).label),
    pendingCommand === 'enrollInTask'
      ? 'Spot not confirmed yet'
      : !assignment && status === 'open' && describeCapacity(task),
    otherAbsentIds.length > 0 && `${formatNames(otherAbsentIds, id => getMember(id).name)} away`,
  );

  if (summary === '') {
    return null;
  }
  if (enrolleeIds.length === 0) {
    return <Notice tone="neutral" icon={Users} text={summary} />;
  }
  return (
    <View style={styles.row}>
      <AvatarStack members={namedIds.slice(0, MAX_AVATAR_COUNT).map(getMember)} />
      <AppText variant="caption" tone="secondary" style={styles.text}>
        {summary}
      </AppText>
    </View>
  );
}
