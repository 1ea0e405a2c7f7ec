import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { TargetActions } from '../../../components/reminders/TargetActions/TargetActions';
import { AppText } from '../../../components/ui/AppText/AppText';
import { useListContentStyle } from '../../../components/ui/CardList/useListContentStyle';
import { useUserId } from '../../../hooks/common/useUserId';
import { useMyProgress } from '../../../hooks/enrollments/useMyProgress';
import { useSeries } from '../../../hooks/series/useSeries';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useStyles } from '../../../theme';
import { AddAnotherCard } from './AddAnotherCard';
import { FailedWriteCard } from './checklist/FailedWriteCard';
import { TaskChecklist } from './checklist/TaskChecklist';
import { EnrolleeSection } from './enrollees/EnrolleeSection';
import { EnrolleeSummary } from './enrollees/EnrolleeSummary';
import { HistorySection } from './enrollees/HistorySection';
import { EnrollmentStatus } from './EnrollmentStatus';
import { OccurrenceSection } from './series/OccurrenceSection';
import { RotationSection } from './series/RotationSection';
import { SeriesNotice } from './SeriesNotice';
import { buildStyles } from './TaskContent.styles';
import { TaskHero } from './TaskHero';
import type { TaskProps } from './TaskProps';
import { useTaskEnrollments } from './useTaskEnrollments';

export function TaskContent({ task, now, isNew }: TaskProps & { isNew: boolean }): ReactElement {
  const { groupId } = task;
  const styles = useStyles(buildStyles);
  const listContentStyle = useListContentStyle();
  const isNarrow = useIsNarrowWindow();
  const series = useSeries(task);
  const { enrollments, getEnrollment } = useTaskEnrollments(task);
  const myEnrollment = getEnrollment(useUserId());
  const writes = useMyProgress(groupId, task).getQueuedWrites(task.id);
  const failedWrites = writes.filter(({ status }) => status === 'failed');
  const isRotation = task.assignment?.mode === 'rotation';
  // Without a requirement the checklist is only an optional photo, which follows the people.
  const hasRequirements = task.subtasks.length > 0 || task.photoRequired;
  const checklist = <TaskChecklist task={task} enrollment={myEnrollment} />;
  // In a narrow window these buttons stack, and above the checklist they would push it out of view.
  const deadlineActions = (
    <TargetActions
      target={{ groupId, targetType: 'taskDeadline', targetId: task.id }}
      variant="buttons"
    />
  );

  return (
    <ScrollView contentContainerStyle={[listContentStyle, styles.content]}>
      <TaskHero task={task} now={now} />
      {isNew && <AddAnotherCard task={task} />}
      <EnrollmentStatus task={task} enrollment={myEnrollment} now={now} />
      {series && <SeriesNotice series={series} now={now} />}
      {task.description !== '' && <AppText selectable>{task.description}</AppText>}
      <EnrolleeSummary task={task} />
      {!isNarrow && deadlineActions}
      {failedWrites.map(write => (
        <FailedWriteCard key={write.id} task={task} write={write} />
      ))}
      {hasRequirements && checklist}
      {isRotation ? (
        <RotationSection task={task} series={series} now={now} />
      ) : (
        <EnrolleeSection task={task} now={now} />
      )}
      {!hasRequirements && checklist}
      {isNarrow && deadlineActions}
      {task.recurrence && !isRotation && (
        <OccurrenceSection task={task} series={series} now={now} />
      )}
      <HistorySection groupId={groupId} enrollments={enrollments} now={now} />
    </ScrollView>
  );
}
