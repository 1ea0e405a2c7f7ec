import type { EarningSources, LedgerEntry } from '@tallystar/domain';
import { formatCount } from '../../../format';

type GetName = (userId: string) => string;

function describeBonuses(bonuses: LedgerEntry[], getName: GetName): string | null {
  const [bonus] = bonuses;
  if (!bonus) {
    return null;
  }
  if (bonuses.length > 1 || !bonus.actorId) {
    return formatCount(bonuses.length, 'bonus', 'bonuses');
  }
  return `a bonus from ${getName(bonus.actorId)}:\n“${bonus.note}”`;
}

/** "3 tasks, and a bonus from Maya: “You helped Grandma”". Empty without a source. */
export function describeEarningSources(
  { taskCount, bonuses }: EarningSources,
  getName: GetName,
): string {
  return [taskCount > 0 && formatCount(taskCount, 'task'), describeBonuses(bonuses, getName)]
    .filter(Boolean)
    .join(', and ');
}
