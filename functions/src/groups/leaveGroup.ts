import { findLeaveGroupError, throwIfError } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { notifyFormerMembers } from '../notifications/notifyFormerMembers';
import { endMembership } from './endMembership';
import { notifyGroupEvent } from './notifyGroupEvent';

export async function leaveGroup(context: GroupCommandContext): Promise<void> {
  throwIfError(findLeaveGroupError(context.membership));
  endMembership(context, context.membership);
  notifyFormerMembers(context, [context.userId], 'groupLeft');
  notifyGroupEvent(context, context.group.adminIds, {
    type: 'memberLeft',
    actorId: context.userId,
  });
}
