import {
  getSubmissionId,
  listSubmissionsOldestFirst,
  type SubmittedEnrollment,
} from '@tallystar/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { AdminOnlyState } from '../../../components/groups/AdminOnlyState/AdminOnlyState';
import { Badge } from '../../../components/ui/Badge/Badge';
import { Button } from '../../../components/ui/Button/Button';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useQuery } from '../../../hooks/data/useQuery';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMembers } from '../../../hooks/groups/useMembers';
import { buildPendingSubmissionsQuery } from '../../../queries/enrollmentQueries';
import type { RootScreenProps } from '../../../routes/routes';
import { RejectSheet } from './RejectSheet';
import { SubmissionList } from './SubmissionList';

export function ApprovalsScreen({ navigation, route }: RootScreenProps<'Approvals'>): ReactElement {
  const { groupId, enrollmentId } = route.params;
  const { group, membership, isAdmin, ...groupState } = useGroup(groupId);
  const { getMember } = useMembers(groupId);
  const query = useQuery(buildPendingSubmissionsQuery(groupId));
  const enrollments = useMemo(() => {
    const submissions = listSubmissionsOldestFirst(query.documents);
    return [
      ...submissions.filter(({ id }) => id === enrollmentId),
      ...submissions.filter(({ id }) => id !== enrollmentId),
    ];
  }, [enrollmentId, query.documents]);
  const [enrollmentToReject, setEnrollmentToReject] = useState<SubmittedEnrollment | null>(null);

  function renderContent(): ReactElement {
    if (!group) {
      return <ScrollableLoadFallback state={groupState} />;
    }
    if (membership && !isAdmin) {
      return <AdminOnlyState />;
    }
    if (enrollments.length === 0) {
      return (
        <ScrollableLoadFallback state={query}>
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
        // The key resets the scroll position when another submission moves to the top.
        key={enrollmentId}
        group={group}
        enrollments={enrollments}
        getMember={getMember}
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
            enrollments.length > 0 && <Badge tone="info" label={`${enrollments.length} waiting`} />
          }
        />
      }
    >
      {renderContent()}
      {isAdmin && enrollmentToReject && (
        <RejectSheet
          enrollment={enrollmentToReject}
          isPending={enrollments.map(getSubmissionId).includes(getSubmissionId(enrollmentToReject))}
          tasker={getMember(enrollmentToReject.userId)}
          onClose={() => setEnrollmentToReject(null)}
        />
      )}
    </Screen>
  );
}
