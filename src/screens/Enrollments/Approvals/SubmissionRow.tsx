import type { SubmittedEnrollment } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UndoApprovalButton } from '../../../components/enrollments/UndoApprovalButton/UndoApprovalButton';
import { TaskRow } from '../../../components/tasks/TaskRow/TaskRow';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { NonShrinkingView } from '../../../components/ui/NonShrinkingView/NonShrinkingView';
import { TAP_GUARD_DURATION_MS, TapGuard } from '../../../components/ui/TapGuard/TapGuard';
import { useQueueMembers } from '../../../hooks/groups/useQueueMembers';
import { useHasRecentlyChanged } from '../../../hooks/ui/useHasRecentlyChanged';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useStyles } from '../../../theme';
import { buildStyles } from './Approvals.styles';
import { DecisionButtons, type DecisionHandlers } from './DecisionButtons';
import { describeDecision, describePendingSubmission } from './describeSubmission';
import { SubmissionMetadata } from './SubmissionMetadata';
import { useDecidedEnrollment } from './useDecidedEnrollment';
import type { Grouping } from './useSubmissionItems';

interface SubmissionRowProps extends DecisionHandlers {
  enrollment: SubmittedEnrollment;
  grouping: Grouping;
  isPending: boolean;
  /** Why this admin may not decide this submission. */
  forbiddenReason: string | undefined;
  now: number;
}

export function SubmissionRow({
  enrollment,
  grouping,
  isPending,
  forbiddenReason,
  now,
  ...handlers
}: SubmissionRowProps): ReactElement {
  const { groupId, taskId, userId, submissionNumber } = enrollment;
  const { taskTitle, taskEmoji, stars } = enrollment.submission;
  const styles = useStyles(buildStyles);
  const isNarrow = useIsNarrowWindow();
  const tasker = useQueueMembers(groupId, [userId]).getMember(userId);
  const decidedEnrollment = useDecidedEnrollment(enrollment, isPending);
  // An undo or a resubmission replaces this row's controls with those of a new submission.
  const isReplaced = useHasRecentlyChanged(submissionNumber, TAP_GUARD_DURATION_MS);
  const subject = `${taskTitle} for ${tasker.name}`;
  const title = grouping === 'person' ? taskTitle : tasker.label;

  return (
    <NonShrinkingView>
      <TaskRow
        task={{ id: taskId, groupId, title, emoji: taskEmoji, stars }}
        {...(decidedEnrollment
          ? describeDecision(decidedEnrollment)
          : describePendingSubmission(enrollment, now))}
        {...(grouping === 'task' && { leading: <Avatar {...tasker} /> })}
        {...(isNarrow && { leading: null })}
        isDimmed={!isPending}
        action={
          <View style={styles.actions}>
            {isPending && !forbiddenReason && (
              <DecisionButtons enrollment={enrollment} subject={subject} {...handlers} />
            )}
            {decidedEnrollment?.approval && (
              <UndoApprovalButton
                target={{ groupId, taskId, userId, title: taskTitle }}
                submissionNumber={decidedEnrollment.approval.submissionNumber}
                accessibilityLabel={`Undo ${subject}`}
              />
            )}
          </View>
        }
      />
      <SubmissionMetadata enrollment={enrollment} forbiddenReason={forbiddenReason} />
      <TapGuard isActive={isReplaced} />
    </NonShrinkingView>
  );
}
