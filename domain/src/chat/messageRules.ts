import { DomainError } from '../common';
import { hasRole, type Membership } from '../groups';
import type { Message } from './message';

export function isMessageRemoved(message: Message): boolean {
  return message.removedAt !== undefined;
}

export function findRemoveMessageError(message: Message, actor: Membership): DomainError | null {
  if (message.senderId !== actor.userId && !hasRole(actor, 'admin')) {
    return new DomainError(
      'FORBIDDEN',
      `userId=${actor.userId} is neither an admin nor the sender of messageId=${message.id}`,
    );
  }
  return null;
}
