import { DomainError } from '../common';
import { hasRole, type Membership } from '../groups';
import { MAX_MESSAGE_LENGTH, type Message } from './message';

/** In UTF-16 units, as in the Firestore rules. Surrounding whitespace is not sent. */
export function countExcessCharacters(text: string): number {
  return Math.max(0, text.trim().length - MAX_MESSAGE_LENGTH);
}

export function isMessageRemoved(message: Pick<Message, 'removedAt'>): boolean {
  return message.removedAt !== undefined;
}

export function findRemoveMessageError(
  message: Pick<Message, 'id' | 'senderId'>,
  actor: Membership,
): DomainError | null {
  if (message.senderId !== actor.userId && !hasRole(actor, 'admin')) {
    return new DomainError(
      'FORBIDDEN',
      `userId=${actor.userId} is neither an admin nor the sender of messageId=${message.id}`,
    );
  }
  return null;
}
