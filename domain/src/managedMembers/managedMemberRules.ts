import { DomainError } from '../common';
import { hasRole, type Membership } from '../groups';

/** Why the owner of a profile or membership cannot do what needs an account of one's own. */
export function findManagedRestrictionError(
  document: { id: string; isManaged?: boolean } | undefined,
): DomainError | null {
  return document?.isManaged
    ? new DomainError('FORBIDDEN', `id=${document.id} has isManaged=true`)
    : null;
}

/** Whether `actor` may edit `target`, pair and sign out their devices, and spend their stars. */
export function findDelegationError(actor: Membership, target: Membership): DomainError | null {
  if (!hasRole(actor, 'admin')) {
    return new DomainError('FORBIDDEN', `role=${actor.role} cannot act for a managed member`);
  }
  if (target.status === 'former') {
    return new DomainError('NOT_FOUND', `userId=${target.userId} has status=former`);
  }
  if (!target.isManaged) {
    return new DomainError('FORBIDDEN', `userId=${target.userId} is not a managed member`);
  }
  return null;
}
