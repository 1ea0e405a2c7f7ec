import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { TargetActions } from '../../../components/reminders/TargetActions/TargetActions';
import { AppText } from '../../../components/ui/AppText/AppText';
import { useBottomPadding } from '../../../components/ui/FloatingTabBar/useBottomPadding';
import { useUserId } from '../../../hooks/common/useUserId';
import { useMyProgress } from '../../../hooks/enrollments/useMyProgress';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useStyles } from '../../../theme';
import { FailedWriteCard } from './checklist/FailedWriteCard';
import { TaskChecklist } from './checklist/TaskChecklist';
import { EnrolleeSection } from './enrollees/EnrolleeSection';
import { EnrolleeSummary } from './enrollees/EnrolleeSummary';
import { HistorySection } from './enrollees/HistorySection';
import { EnrollmentStatus } from './EnrollmentStatus';
import { SeriesNotice } from './SeriesNotice';
import { buildStyles } from './TaskContent.styles';
import type { TaskProps } from './TaskProps';
import { useTaskEnrollments } from './useTaskEnrollments';

export function TaskContent({ task, now }: TaskProps): ReactElement {
  const { groupId } = task;
  const styles = useStyles(buildStyles);
  const isNarrow = useIsNarrowWindow();
  const paddingBottom = useBottomPadding();
  const enrollments = useTaskEnrollments(task);
  const myEnrollment = enrollments.getEnrollment(useUserId());
  const writes = useMyProgress(groupId).getQueuedWrites(task.id);
  const failedWrites = writes.filter(({ status }) => status === 'failed');
  // In a narrow window these buttons stack, and above the checklist they would push it out of view.
  const deadlineActions = (
    <TargetActions
      target={{ groupId, targetType: 'taskDeadline', targetId: task.id }}
      variant="buttons"
    />
  );

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      {myEnrollment && <EnrollmentStatus enrollment={myEnrollment} now={now} />}
      {task.description !== '' && <AppText selectable>{task.description}</AppText>}
      <EnrolleeSummary task={task} />
      {!isNarrow && deadlineActions}
      {failedWrites.map(write => (
        <FailedWriteCard key={write.id} task={task} write={write} />
      ))}
      <TaskChecklist task={task} enrollment={myEnrollment} enrollmentLoadState={enrollments} />
      {isNarrow && deadlineActions}
      <SeriesNotice task={task} />
      <EnrolleeSection task={task} />
      <HistorySection groupId={groupId} enrollments={enrollments.documents} now={now} />
    </ScrollView>
  );
}
