import {
  alignRecurrence,
  getFirstSeriesDeadline,
  getZonedWeekday,
  isDueDayOnlyByDefault,
  type Group,
  type Recurrence,
  type Task,
} from '@tallystar/domain';
import { useWatch } from 'react-hook-form';
import { USER_CHANGE_OPTIONS, type TaskFormApi } from './taskFormValues';

export interface ScheduleFields {
  deadline: number | null;
  recurrence: Recurrence | null;
  timeZone: string;
  /** False while an occurrence is edited, whose deadline a new recurrence must not move. */
  isNewSeries: boolean;
  setDeadline(deadline: number | null): void;
  setRecurrence(recurrence: Recurrence | null): void;
  /** Every day, or every week on the weekday of the deadline. */
  setFrequency(frequency: 'daily' | 'weekly'): void;
  /** The deadline that `setRecurrence(recurrence)` sets. */
  getDeadlineFor(recurrence: Recurrence): number;
}

/** Keeps the deadline, the recurrence and the fields that depend on them consistent. */
export function useScheduleFields(
  { control, getValues, setValue, trigger }: TaskFormApi,
  group: Group,
  task: Task | null,
): ScheduleFields {
  const [deadline, recurrence] = useWatch({ control, name: ['deadline', 'recurrence'] });
  const timeZone = (recurrence ?? task?.recurrence)?.timeZone ?? group.timeZone;
  const isNewSeries = !task?.recurrence;

  function getDeadlineFor(nextRecurrence: Recurrence): number {
    return isNewSeries || deadline === null
      ? getFirstSeriesDeadline(nextRecurrence, deadline, Date.now())
      : deadline;
  }

  function setDeadline(nextDeadline: number | null): void {
    // A new deadline follows the group's current zone, which can differ from the series' own.
    const zonedRecurrence = recurrence && { ...recurrence, timeZone: group.timeZone };
    setValue('recurrence', alignRecurrence(zonedRecurrence, nextDeadline), USER_CHANGE_OPTIONS);
    setValue('deadline', nextDeadline, USER_CHANGE_OPTIONS);
  }

  function setRecurrence(nextRecurrence: Recurrence | null): void {
    const { assignment, isDueDayOnly } = getValues();
    setValue('recurrence', nextRecurrence, USER_CHANGE_OPTIONS);
    // A switch that the user has moved off its default stays as it is.
    if (isDueDayOnly === isDueDayOnlyByDefault(recurrence)) {
      setValue('isDueDayOnly', isDueDayOnlyByDefault(nextRecurrence), USER_CHANGE_OPTIONS);
    }
    if (nextRecurrence) {
      setValue('deadline', getDeadlineFor(nextRecurrence), USER_CHANGE_OPTIONS);
    } else if (assignment?.mode === 'rotation') {
      setValue('assignment', { ...assignment, mode: 'all' }, USER_CHANGE_OPTIONS);
    }
    void trigger('deadline');
  }

  function setFrequency(frequency: 'daily' | 'weekly'): void {
    const daily: Recurrence = { frequency: 'daily', interval: 1, weekdays: [], timeZone };
    const weekday = getZonedWeekday(getDeadlineFor(daily), timeZone);
    setRecurrence(frequency === 'daily' ? daily : { ...daily, frequency, weekdays: [weekday] });
  }

  return {
    deadline,
    recurrence,
    timeZone,
    isNewSeries,
    setDeadline,
    setRecurrence,
    setFrequency,
    getDeadlineFor,
  };
}
