import type { Group } from '../groups';
import {
  getFirstSeriesDeadline,
  getTodayAtHour,
  isDueDayOnlyByDefault,
  type EditableTaskFields,
} from '../tasks';
import type { TaskTemplateFields, TemplateSchedule } from './template';

function buildScheduleFields(
  schedule: TemplateSchedule | null,
  timeZone: string,
  now: number,
): Pick<EditableTaskFields, 'deadline' | 'recurrence' | 'isDueDayOnly'> {
  if (schedule === null) {
    return { deadline: null, recurrence: null, isDueDayOnly: false };
  }
  const { hour, ...pattern } = schedule;
  const recurrence = { ...pattern, timeZone };
  return {
    deadline: getFirstSeriesDeadline(recurrence, getTodayAtHour(hour, now), now),
    recurrence,
    isDueDayOnly: isDueDayOnlyByDefault(recurrence),
  };
}

/** An unassigned task of `group`, due on the template's first date after `now`. */
export function buildTaskFromTemplate(
  { schedule, ...content }: TaskTemplateFields,
  group: Pick<Group, 'timeZone' | 'isApprovalRequiredByDefault'>,
  now: number,
): EditableTaskFields {
  return {
    ...content,
    ...buildScheduleFields(schedule, group.timeZone, now),
    assignment: null,
    approvalRequired: group.isApprovalRequiredByDefault,
  };
}
