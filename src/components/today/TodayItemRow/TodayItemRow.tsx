import type { AgendaSource, Task, TodayItem } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { formatClockTime, joinDetails } from '../../../format';
import { formatGroupLabel } from '../../../format/formatAgenda';
import { CompletableTaskRow } from '../../tasks/CompletableTaskRow/CompletableTaskRow';
import { TaskRow } from '../../tasks/TaskRow/TaskRow';

interface TodayItemRowProps {
  item: TodayItem;
  agenda: AgendaSource;
  onCirclePress(task: Task): void;
}

/** An item of `useTodayList`, as one row of a `ListCard` or `ListCardCell`. */
export function TodayItemRow({ item, agenda, onCirclePress }: TodayItemRowProps): ReactElement {
  if (item.type === 'task') {
    return (
      <CompletableTaskRow
        key={item.id}
        task={item.task}
        now={agenda.now}
        isPersonalList
        groupName={formatGroupLabel(agenda.groups, item.task.groupId)}
        onCirclePress={onCirclePress}
      />
    );
  }

  const { series, deadline } = item.occurrence;
  return (
    <TaskRow
      task={{ ...series, id: series.currentTaskId }}
      details={joinDetails(
        formatGroupLabel(agenda.groups, series.groupId),
        `by ${formatClockTime(deadline)}`,
        'not on this device yet',
      )}
    />
  );
}
