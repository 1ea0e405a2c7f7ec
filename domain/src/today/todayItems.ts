import { isAbsent } from '../absences';
import {
  findBeforeDueDayError,
  findEnrollError,
  getEnrollmentMissTime,
  getMissTime,
  type Enrollment,
} from '../enrollments';
import { getEnrolleeState, type Task } from '../tasks';
import {
  listGroupTasks,
  listPlannedOccurrences,
  type AgendaGroup,
  type AgendaSource,
  type PlannedOccurrence,
} from './agendaSource';

/** In display order. `due` is the work that was rejected, is overdue or is due today. */
const TODAY_SECTIONS = ['due', 'undated', 'available'] as const;
export type TodaySection = (typeof TODAY_SECTIONS)[number];

/** The order within a section. Items in the same state are ordered by deadline. */
const STATE_ORDER = ['rejected', 'enrolled', 'submitted', 'approved'];

export type TodayItem = { id: string; section: TodaySection } & (
  { type: 'task'; task: Task } | { type: 'occurrence'; occurrence: PlannedOccurrence }
);

function findEnrollment(task: Task, { enrollments }: AgendaSource): Enrollment | undefined {
  return enrollments.find(({ taskId }) => taskId === task.id);
}

function isRejected(task: Task, source: AgendaSource): boolean {
  return (
    getEnrolleeState(task, source.userId) === 'enrolled' &&
    Boolean(findEnrollment(task, source)?.rejectReason)
  );
}

/** True from the miss time on, whether or not `markMissedEnrollments` has run. */
function hasMissTimePassed(task: Task, source: AgendaSource): boolean {
  const missTime = getMissTime(task);
  if (missTime === null) {
    return false;
  }
  const enrollment = findEnrollment(task, source);
  return (enrollment ? getEnrollmentMissTime(enrollment, missTime) : missTime) <= source.now;
}

function isAvailable(task: Task, { group, today }: AgendaGroup, source: AgendaSource): boolean {
  const { userId, now } = source;
  const isUserAbsent = [today, task.dueDay].some(day => isAbsent(group, userId, day));
  // An offered turn needs a new enrollee before its day.
  const isCurrent = !findBeforeDueDayError(task, now) || task.offeredUserIds.length > 0;
  return isCurrent && !isUserAbsent && !findEnrollError(task, userId, now);
}

function getUnfinishedSection(
  task: Task,
  today: string,
  source: AgendaSource,
): TodaySection | null {
  if (hasMissTimePassed(task, source)) {
    return null;
  }
  if (isRejected(task, source)) {
    return 'due';
  }
  if (task.dueDay === null) {
    return 'undated';
  }
  return task.dueDay <= today ? 'due' : null;
}

function getSection(
  task: Task,
  agendaGroup: AgendaGroup,
  source: AgendaSource,
): TodaySection | null {
  const finishedSection = task.dueDay === agendaGroup.today ? 'due' : null;
  switch (getEnrolleeState(task, source.userId)) {
    case 'enrolled':
      return getUnfinishedSection(task, agendaGroup.today, source);
    case 'submitted':
      return task.dueDay === null ? 'undated' : finishedSection;
    case 'approved':
      return finishedSection;
    case 'missed':
      return null;
    case null:
      return isAvailable(task, agendaGroup, source) ? 'available' : null;
  }
}

function listGroupItems(agendaGroup: AgendaGroup, source: AgendaSource): TodayItem[] {
  const { group, today } = agendaGroup;
  const taskItems = listGroupTasks(source, group.id).flatMap((task): TodayItem[] => {
    const section = getSection(task, agendaGroup, source);
    return section ? [{ type: 'task', id: task.id, section, task }] : [];
  });
  const occurrenceItems = listPlannedOccurrences(source, group.id)
    .filter(({ dueDay, userIds }) => dueDay === today && userIds.includes(source.userId))
    .map((occurrence): TodayItem => ({
      type: 'occurrence',
      id: occurrence.id,
      section: 'due',
      occurrence,
    }));
  return [...taskItems, ...occurrenceItems];
}

function getStateIndex(item: TodayItem, source: AgendaSource): number {
  if (item.type === 'occurrence') {
    return STATE_ORDER.indexOf('enrolled');
  }
  const state = getEnrolleeState(item.task, source.userId) ?? 'enrolled';
  return STATE_ORDER.indexOf(isRejected(item.task, source) ? 'rejected' : state);
}

function getDeadlineSortKey(item: TodayItem): number {
  const { deadline } = item.type === 'task' ? item.task : item.occurrence;
  return deadline ?? Number.MAX_SAFE_INTEGER;
}

function getTitle(item: TodayItem): string {
  return item.type === 'task' ? item.task.title : item.occurrence.series.title;
}

/** The rows of Today, in display order. */
export function listTodayItems(source: AgendaSource): TodayItem[] {
  return source.groups
    .flatMap(agendaGroup => listGroupItems(agendaGroup, source))
    .sort(
      (first, second) =>
        TODAY_SECTIONS.indexOf(first.section) - TODAY_SECTIONS.indexOf(second.section) ||
        getStateIndex(first, source) - getStateIndex(second, source) ||
        getDeadlineSortKey(first) - getDeadlineSortKey(second) ||
        // Each occurrence has a new id, so only the title gives routines the same order every day.
        getTitle(first).localeCompare(getTitle(second)) ||
        (first.id < second.id ? -1 : 1),
    );
}
