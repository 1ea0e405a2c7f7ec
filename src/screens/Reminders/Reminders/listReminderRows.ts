import {
  getTargetStatus,
  listTargetReminderTimes,
  type TargetDocument,
  type TargetStatus,
} from '@tallystar/domain';
import type { ReminderEntry } from '../../../redux/reminders/reminderSelectors';

export interface ReminderRow extends ReminderEntry {
  id: string;
  document: TargetDocument;
  /** Undefined when it will not fire again. */
  nextAt: number | undefined;
  targetStatus: TargetStatus;
}

interface HeadingRow {
  id: string;
  heading: string;
}

function buildReminderRow(
  entry: ReminderEntry,
  document: TargetDocument,
  now: number,
): ReminderRow {
  const { reminder } = entry;
  const [nextAt] = listTargetReminderTimes(reminder, document, now, 1);
  const targetStatus = getTargetStatus(document, reminder.userId, now);
  return { ...entry, id: reminder.id, document, nextAt, targetStatus };
}

function buildSection(heading: string, rows: ReminderRow[]): (HeadingRow | ReminderRow)[] {
  return rows.length > 0 ? [{ id: heading, heading }, ...rows] : [];
}

/** The loaded reminders under their headings, soonest first. */
export function listReminderRows(
  entries: ReminderEntry[],
  now: number,
): (HeadingRow | ReminderRow)[] {
  const rows = entries
    .flatMap(entry => (entry.document ? buildReminderRow(entry, entry.document, now) : []))
    .sort((first, second) => (first.nextAt ?? 0) - (second.nextAt ?? 0));
  const upcomingRows = rows.filter(({ nextAt }) => nextAt !== undefined);
  const inactiveRows = rows.filter(({ nextAt }) => nextAt === undefined);
  return [
    ...buildSection('Coming up', upcomingRows),
    ...buildSection('Past and paused', inactiveRows),
  ];
}
