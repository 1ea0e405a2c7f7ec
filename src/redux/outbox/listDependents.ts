import { getOrderingKey } from './entryTypes';
import { isEntryPending, type OutboxEntry } from './outboxEntry';

/**
 * Within one task, an enrollment command needs everything before it, and everything after it needs
 * that command. Ticks and photos do not need each other.
 */
function dependsOn(entry: OutboxEntry, dependency: OutboxEntry): boolean {
  return (
    entry.sequence > dependency.sequence &&
    getOrderingKey(entry.content) === getOrderingKey(dependency.content) &&
    (entry.content.type === 'enrollment' || dependency.content.type === 'enrollment')
  );
}

/** The entries that need `rootEntry`, directly or through another, or that failed along with it. */
export function listDependents(entries: OutboxEntry[], rootEntry: OutboxEntry): OutboxEntry[] {
  if (!isEntryPending(rootEntry)) {
    return entries.filter(({ failedDependencyId }) => failedDependencyId === rootEntry.id);
  }
  const dependents: OutboxEntry[] = [];
  for (const entry of entries.filter(isEntryPending)) {
    if ([rootEntry, ...dependents].some(dependency => dependsOn(entry, dependency))) {
      dependents.push(entry);
    }
  }
  return dependents;
}
