import type { SubmittedEnrollment } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { AdminOnlyState } from '../../../components/groups/AdminOnlyState/AdminOnlyState';
import { Badge } from '../../../components/ui/Badge/Badge';
import { Button } from '../../../components/ui/Button/Button';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { formatPagedCount } from '../../../format/formatPagedCount';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import type { RootScreenProps } from '../../../routes/routes';
import { useStyles } from '../../../theme';
import { buildStyles } from './Approvals.styles';
import { RejectSheet } from './RejectSheet';
import { SubmissionList } from './SubmissionList';
import type { Grouping } from './useSubmissionItems';
import { useSubmissionQueue } from './useSubmissionQueue';

const GROUPING_OPTIONS: ChipOption<Grouping>[] = [
  { value: 'person', label: 'By person' },
  { value: 'task', label: 'By task' },
];

export function ApprovalsScreen({ navigation, route }: RootScreenProps<'Approvals'>): ReactElement {
  const { groupId, enrollmentId } = route.params;
  const { group, membership, isAdmin, ...groupState } = useGroup(groupId);
  const { getMember } = useMembers(groupId);
  const styles = useStyles(buildStyles);
  const queue = useSubmissionQueue(groupId, enrollmentId);
  const pendingCount = queue.enrollments.filter(queue.isPending).length;
  const [grouping, setGrouping] = useState<Grouping>('person');
  const [enrollmentToReject, setEnrollmentToReject] = useState<SubmittedEnrollment | null>(null);
  useHeaderToasts();

  function renderContent(): ReactElement {
    if (!group) {
      return <ScrollableLoadFallback state={groupState} />;
    }
    if (membership && !isAdmin) {
      return <AdminOnlyState />;
    }
    if (queue.enrollments.length === 0) {
      return (
        <ScrollableLoadFallback state={queue}>
          <EmptyState
            emoji="🙌"
            title="All caught up"
            text="When someone submits a task, it waits here for you."
            actions={<Button label="Go back" variant="tint" onPress={navigation.goBack} />}
          />
        </ScrollableLoadFallback>
      );
    }
    return (
      <SubmissionList
        // The key starts a new order, and resets the scroll position.
        key={`${grouping}/${enrollmentId}`}
        group={group}
        queue={queue}
        grouping={grouping}
        header={
          <View style={styles.groupings}>
            <ChipGroup
              label="Group by"
              options={GROUPING_OPTIONS}
              value={grouping}
              onChange={setGrouping}
            />
          </View>
        }
        onReject={setEnrollmentToReject}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Approvals"
          onBack={navigation.goBack}
          actions={
            isAdmin &&
            pendingCount > 0 && (
              <Badge
                tone="info"
                label={`${formatPagedCount(pendingCount, queue.hasMore)} waiting`}
              />
            )
          }
        />
      }
    >
      {renderContent()}
      {isAdmin && enrollmentToReject && (
        <RejectSheet
          enrollment={enrollmentToReject}
          isPending={queue.isPending(enrollmentToReject)}
          tasker={getMember(enrollmentToReject.userId)}
          onClose={() => setEnrollmentToReject(null)}
        />
      )}
    </Screen>
  );
}
