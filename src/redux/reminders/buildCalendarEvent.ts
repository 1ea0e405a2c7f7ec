import {
  getEndOfLocalDay,
  MINUTE_MS,
  type TargetDocument,
  type TargetType,
} from '@tallystar/domain';
import dayjs from 'dayjs';
import type { CalendarEvent } from '../../services/calendar/CalendarService';

const EVENT_DURATION_MS = 30 * MINUTE_MS;

const TITLE_PREFIXES: Record<TargetType, string> = {
  taskDeadline: 'Due',
  rewardExpiry: 'Expires',
  fulfillment: 'Fulfill',
};

export function buildCalendarEvent(
  targetType: TargetType,
  { emoji, title }: TargetDocument,
  time: number,
): CalendarEvent {
  const startAt = dayjs(time).startOf('minute').valueOf();
  return {
    title: `${emoji} ${TITLE_PREFIXES[targetType]}: ${title}`,
    startAt,
    // An event that crossed midnight would also appear on the following day.
    endAt: Math.min(startAt + EVENT_DURATION_MS, getEndOfLocalDay(startAt)),
  };
}
