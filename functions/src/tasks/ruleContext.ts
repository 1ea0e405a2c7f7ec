import type { GroupTransactionContext } from '../commands/commandContext';

/** What a function needs that computes documents and neither reads nor writes any. */
export type RuleContext = Pick<GroupTransactionContext, 'group' | 'now'>;
