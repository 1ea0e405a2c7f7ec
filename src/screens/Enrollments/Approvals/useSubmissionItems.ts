import type { SubmittedEnrollment } from '@tallystar/domain';
import { useAppendOnlyList } from '../../../hooks/ui/useAppendOnlyList';

export type Grouping = 'person' | 'task';

export interface SubmissionItem {
  id: string;
  enrollment: SubmittedEnrollment;
  /** All submissions under this item's heading. */
  section: SubmittedEnrollment[];
  /** Whether it is among the latest that were added to the open list. */
  isLatestArrival: boolean;
}

const SECTION_KEY_GETTERS: Record<Grouping, (enrollment: SubmittedEnrollment) => string> = {
  person: ({ userId }) => userId,
  // The occurrences of a series have different task ids.
  task: ({ submission }) => submission.taskTitle,
};

function groupItems<Item>(items: Item[], getKey: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]);
  }
  return [...groups.values()];
}

/**
 * Later arrivals form sections of their own at the end, so that no row moves and no section gains a
 * submission that the admin has not seen.
 */
export function useSubmissionItems(
  enrollments: SubmittedEnrollment[],
  grouping: Grouping,
): SubmissionItem[] {
  const getSectionKey = SECTION_KEY_GETTERS[grouping];
  const entries = useAppendOnlyList(enrollments);
  const latestBatchIndex = entries.at(-1)?.batchIndex;
  const sections = groupItems(
    entries,
    ({ item, batchIndex }) => `${batchIndex}/${getSectionKey(item)}`,
  );
  return sections.flatMap(sectionEntries => {
    const section = sectionEntries.map(({ item }) => item);
    return sectionEntries.map(({ item, batchIndex }) => ({
      id: item.id,
      enrollment: item,
      section,
      isLatestArrival: batchIndex === latestBatchIndex,
    }));
  });
}
