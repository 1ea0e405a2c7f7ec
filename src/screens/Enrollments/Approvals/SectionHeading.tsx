import type { SubmittedEnrollment } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { Button } from '../../../components/ui/Button/Button';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { formatNumber } from '../../../format';
import { useQueueMembers } from '../../../hooks/groups/useQueueMembers';
import { useStyles } from '../../../theme';
import { buildStyles } from './Approvals.styles';
import { useBatchApproval, type BatchApprovalProps } from './useBatchApproval';
import type { Grouping } from './useSubmissionItems';

interface SectionHeadingProps extends BatchApprovalProps {
  grouping: Grouping;
  firstEnrollment: SubmittedEnrollment;
  /** Includes the decided rows. */
  rowCount: number;
}

export function SectionHeading({
  grouping,
  firstEnrollment: { userId, submission },
  rowCount,
  ...batch
}: SectionHeadingProps): ReactElement {
  const styles = useStyles(buildStyles);
  const tasker = useQueueMembers(batch.groupId, [userId]).getMember(userId);
  const approval = useBatchApproval(batch);
  const title = grouping === 'person' ? tasker.label : submission.taskTitle;
  const buttonLabel = `Approve ${formatNumber(batch.enrollments.length)}`;
  return (
    <View style={styles.heading}>
      {grouping === 'person' ? (
        <Avatar {...tasker} />
      ) : (
        <EmojiTile emoji={submission.taskEmoji} size="small" variant="surface" />
      )}
      <AppText role="heading" variant="subheading" numberOfLines={2} style={styles.headingTitle}>
        {title}
      </AppText>
      {rowCount > 1 && batch.enrollments.length > 0 && (
        <Button
          variant="text"
          label={buttonLabel}
          accessibilityLabel={`${buttonLabel} for ${title}`}
          isLoading={approval.isRunning}
          disabled={!!approval.disabledReason}
          onPress={approval.run}
        />
      )}
    </View>
  );
}
