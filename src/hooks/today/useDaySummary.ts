import { listTodayItems, summarizeDay, type DaySummary, type TodayItem } from '@tallystar/domain';
import { useAgenda, type Agenda } from './useAgenda';

/** Null when the day looks finished or empty, but a group that has not loaded may have work. */
export function findDaySummary(items: TodayItem[], agenda: Agenda): DaySummary | null {
  const summary = summarizeDay(items, agenda);
  return agenda.status === 'ready' || summary.status === 'pending' ? summary : null;
}

/** The progress of the user's day, for a screen that does not list it. Null until it is known. */
export function useDaySummary(): DaySummary | null {
  const agenda = useAgenda();
  return findDaySummary(listTodayItems(agenda), agenda);
}
