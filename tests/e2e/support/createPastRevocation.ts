import { revokeSessions } from '../../../functions/src/sessions/sessionRevocations';
import { backend } from './backend';

/**
 * On the emulator, a listener to a missing document can miss its creation. This revocation ends no
 * session, and makes the next one an update. Call it before `userId` signs in.
 */
export function createPastRevocation(userId) {
  return revokeSessions(backend.database, userId, 0, 'passwordDisabled');
}
