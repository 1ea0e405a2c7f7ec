import { isTaskMissed, type Task, type TaskSeries } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { ListCard } from '../../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../../components/ui/ListRow/ListRow';
import { SectionTitle } from '../../../../components/ui/SectionTitle/SectionTitle';
import { formatClockTime } from '../../../../format';
import { describeEnrolleeResults } from '../../../../format/formatEnrollees';
import { useAppNavigation } from '../../../../hooks/common/useAppNavigation';
import { useMembers } from '../../../../hooks/groups/useMembers';
import { formatOccurrenceDay } from '../formatOccurrenceDay';
import type { TaskProps } from '../TaskProps';
import { useOtherOccurrences } from './useOtherOccurrences';

interface OccurrenceSectionProps extends TaskProps {
  series: TaskSeries | null;
}

function describeVacantOccurrence(occurrence: Task, now: number): string {
  if (occurrence.isSkipped) {
    return 'Skipped';
  }
  return isTaskMissed(occurrence, now) ? 'Missed' : 'Nobody on it';
}

/** The next date and the recent results of a series without turns. */
export function OccurrenceSection({
  task,
  series,
  now,
}: OccurrenceSectionProps): ReactElement | null {
  const { groupId } = task;
  const navigation = useAppNavigation();
  const { getMember } = useMembers(groupId);
  const occurrences = useOtherOccurrences(task);
  const nextDate = series?.upcomingDates[0];
  if (occurrences.length === 0 && !nextDate) {
    return null;
  }

  return (
    <>
      <SectionTitle variant="overline" title="Other days" />
      <ListCard>
        {nextDate && (
          <ListRow
            title={formatOccurrenceDay(nextDate.deadline, now)}
            subtitle={`Coming up, by ${formatClockTime(nextDate.deadline)}`}
          />
        )}
        {occurrences.map(occurrence => (
          <ListRow
            key={occurrence.id}
            title={formatOccurrenceDay(occurrence.deadline, now)}
            subtitle={
              describeEnrolleeResults(occurrence, id => getMember(id).name) ||
              describeVacantOccurrence(occurrence, now)
            }
            hasChevron
            onPress={() => navigation.push('TaskDetail', { groupId, taskId: occurrence.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
