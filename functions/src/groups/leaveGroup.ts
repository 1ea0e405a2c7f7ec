import { findLeaveGroupError, throwIfError } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { endMembership } from './endMembership';

export async function leaveGroup(context: GroupCommandContext): Promise<void> {
  throwIfError(findLeaveGroupError(context.membership));
  await endMembership(context, context.membership);
}
