import { getRemainingCapacity, listEnrolleeIds, type Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText/AppText';
import { AvatarStack } from '../../../../components/ui/AvatarStack/AvatarStack';
import { formatCount, joinDetails } from '../../../../format';
import { useMembers, type MemberIdentity } from '../../../../hooks/groups/useMembers';
import { useStyles } from '../../../../theme';
import { buildStyles } from './EnrolleeSummary.styles';

const MAX_NAMED_ENROLLEES = 2;
const MAX_AVATARS = 4;

function describeEnrollees(enrollees: MemberIdentity[]): string {
  if (enrollees.length === 0) {
    return 'Nobody enrolled';
  }
  return enrollees.length > MAX_NAMED_ENROLLEES
    ? `${enrollees.length} people`
    : enrollees.map(({ label }) => label).join(', ');
}

function describeCapacity(task: Task): string {
  const remainingCapacity = getRemainingCapacity(task);
  return remainingCapacity > 0 ? `${formatCount(remainingCapacity, 'spot')} left` : 'no spots left';
}

export function EnrolleeSummary({ task }: { task: Task }): ReactElement {
  const styles = useStyles(buildStyles);
  const { getMember } = useMembers(task.groupId);
  const enrollees = listEnrolleeIds(task).map(getMember);
  const names = describeEnrollees(enrollees);
  return (
    <View style={styles.row}>
      {enrollees.length > 0 && <AvatarStack members={enrollees.slice(0, MAX_AVATARS)} />}
      <AppText variant="caption" tone="secondary" style={styles.text}>
        {joinDetails(names, task.status === 'open' && describeCapacity(task))}
      </AppText>
    </View>
  );
}
