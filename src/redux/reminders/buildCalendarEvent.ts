import {
  getEndOfLocalDay,
  MINUTE_MS,
  type TargetDocument,
  type TargetType,
} from '@tallystar/domain';
import dayjs from 'dayjs';
import { prependGroupName } from '../../format';
import type { CalendarEvent } from '../../services/calendar/CalendarService';
import type { EventReference } from './calendarLinksSlice';

const EVENT_DURATION_MS = 30 * MINUTE_MS;

const TITLE_PREFIXES: Record<TargetType, string> = {
  taskDeadline: 'Due',
  taskSeries: 'Due',
  rewardExpiry: 'Expires',
  fulfillment: 'Fulfill',
};

export function buildCalendarEvent(
  targetType: TargetType,
  { emoji, title }: Pick<TargetDocument, 'emoji' | 'title'>,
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

/** The 32-bit FNV-1a hash of the UTF-16 code units. */
function computeChecksum(text: string): number {
  return text
    .split('')
    .reduce((hash, unit) => Math.imul(hash ^ unit.charCodeAt(0), 0x01000193), 0x811c9dc5);
}

export function buildEventReference(id: string, { title, startAt }: CalendarEvent): EventReference {
  return { id, startAt, titleChecksum: computeChecksum(title) };
}

export function buildEventNotes(groupName: string | undefined): string {
  return prependGroupName(groupName, 'Added by Tallystar');
}
