import { findSelfApprovalError, type Group, type SubmittedEnrollment } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagingIndicator } from '../../../components/common/PagingIndicator/PagingIndicator';
import { CardList } from '../../../components/ui/CardList/CardList';
import { ListCardCell } from '../../../components/ui/ListCard/ListCardCell';
import { TAP_GUARD_DURATION_MS, TapGuard } from '../../../components/ui/TapGuard/TapGuard';
import { describeError } from '../../../errors/errorMessages';
import { useNow } from '../../../hooks/common/useNow';
import { useUserId } from '../../../hooks/common/useUserId';
import { useHasRecentlyChanged } from '../../../hooks/ui/useHasRecentlyChanged';
import { ApproveAllBar } from './ApproveAllBar';
import { SectionHeading } from './SectionHeading';
import { SubmissionRow } from './SubmissionRow';
import { useSubmissionItems, type Grouping, type SubmissionItem } from './useSubmissionItems';
import type { SubmissionQueue } from './useSubmissionQueue';

interface SubmissionListProps {
  group: Group;
  queue: SubmissionQueue;
  grouping: Grouping;
  header: ReactElement;
  onReject(enrollment: SubmittedEnrollment): void;
}

export function SubmissionList({
  group,
  queue,
  grouping,
  header,
  onReject,
}: SubmissionListProps): ReactElement {
  const adminId = useUserId();
  const now = useNow();
  const items = useSubmissionItems(queue.enrollments, grouping);
  const hasGrown = useHasRecentlyChanged(items.length, TAP_GUARD_DURATION_MS, {
    includesMount: true,
  });
  const batchProps = { groupId: group.id, onApproved: queue.markApproved };

  function getForbiddenReason({ userId }: SubmittedEnrollment): string | undefined {
    const error = findSelfApprovalError(userId, adminId, group);
    return error ? describeError(error) : undefined;
  }

  function isDecidable(enrollment: SubmittedEnrollment): boolean {
    return queue.isPending(enrollment) && !getForbiddenReason(enrollment);
  }

  function renderItem({ id, enrollment, section, isLatestArrival }: SubmissionItem): ReactElement {
    const isFirst = enrollment === section[0];
    return (
      // Neither state nor a press in progress may carry over when the list recycles a cell.
      <View key={id}>
        {isFirst && (
          <SectionHeading
            {...batchProps}
            grouping={grouping}
            firstEnrollment={enrollment}
            rowCount={section.length}
            enrollments={section.filter(isDecidable)}
          />
        )}
        <ListCardCell isFirst={isFirst} isLast={enrollment === section.at(-1)}>
          <SubmissionRow
            enrollment={enrollment}
            grouping={grouping}
            isPending={queue.isPending(enrollment)}
            forbiddenReason={getForbiddenReason(enrollment)}
            now={now}
            onApproved={queue.markApproved}
            onReject={onReject}
          />
        </ListCardCell>
        <TapGuard isActive={hasGrown && isLatestArrival} />
      </View>
    );
  }

  return (
    <>
      <CardList
        isJoined
        data={items}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        ListFooterComponent={<PagingIndicator paging={queue} label="Check for older ones" />}
      />
      <ApproveAllBar
        {...batchProps}
        enrollments={queue.enrollments.filter(isDecidable)}
        hasMore={queue.hasMore}
      />
    </>
  );
}
