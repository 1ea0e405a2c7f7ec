import type { DocumentQuery } from '../services/database/DocumentQuery';

/**
 * A query for one document: on the emulator, a listener to a missing document can miss its creation
 * when the same commit changes a group.
 */
export function buildEntitlementQuery(userId: string): DocumentQuery<'entitlements'> {
  return { collection: 'entitlements', groupId: null, where: [['userId', '==', userId]] };
}
