import { getSubmissionId, listRejections, type SubmittedEnrollment } from '@tallystar/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { Badge } from '../../../components/ui/Badge/Badge';
import { Card } from '../../../components/ui/Card/Card';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { TapGuard } from '../../../components/ui/TapGuard/TapGuard';
import { formatTimeAgo, joinDetails } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import type { MembersState } from '../../../hooks/groups/useMembers';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useStyles } from '../../../theme';
import { DecisionButtons } from './DecisionButtons';
import { ProofGrid } from './ProofGrid';
import { buildStyles } from './SubmissionCard.styles';
import { SubmissionMetadata } from './SubmissionMetadata';

interface SubmissionCardProps extends Pick<MembersState, 'getMember'> {
  enrollment: SubmittedEnrollment;
  now: number;
  forbiddenReason: string | undefined;
  isTapGuardActive: boolean;
  onReject(enrollment: SubmittedEnrollment): void;
}

const RETRY_LABELS = ['second try', 'third try', 'fourth try', 'fifth try'];

function describeRetry(rejectionCount: number): string {
  return RETRY_LABELS[rejectionCount - 1] ?? `try ${rejectionCount + 1}`;
}

export const SubmissionCard = memo(function SubmissionCard({
  enrollment,
  now,
  forbiddenReason,
  isTapGuardActive,
  getMember,
  onReject,
}: SubmissionCardProps): ReactElement {
  const styles = useStyles(buildStyles);
  const isNarrow = useIsNarrowWindow();
  const navigation = useAppNavigation();
  const { groupId, taskId, submission } = enrollment;
  const tasker = getMember(enrollment.userId);
  const rejections = listRejections(enrollment);
  const byline = joinDetails(
    tasker.label,
    formatTimeAgo(enrollment.submittedAt, now),
    rejections.length > 0 && describeRetry(rejections.length),
  );

  return (
    <Card>
      <ListRow
        isCompact
        title={submission.taskTitle}
        titleLineCount={3}
        subtitle={byline}
        leading={<Avatar name={tasker.name} colorIndex={tasker.colorIndex} size="large" />}
        trailing={
          <View style={styles.pills}>
            {submission.isLate && <Badge label="Late" tone="danger" />}
            {!isNarrow && <StarPill stars={submission.stars} />}
          </View>
        }
        onPress={() => navigation.navigate('TaskDetail', { groupId, taskId })}
      />
      {submission.photos.length > 0 && <ProofGrid groupId={groupId} photos={submission.photos} />}
      <SubmissionMetadata submission={submission} rejections={rejections} />

      <DecisionButtons
        // Neither state nor a press in progress may carry over to another submission.
        key={getSubmissionId(enrollment)}
        enrollment={enrollment}
        taskerName={tasker.label}
        forbiddenReason={forbiddenReason}
        onReject={() => onReject(enrollment)}
      />
      <TapGuard isActive={isTapGuardActive} />
    </Card>
  );
});
