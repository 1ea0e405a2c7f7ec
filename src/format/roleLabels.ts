import type { Membership, Role } from '@tallystar/domain';

export const ROLE_LABELS: Record<Role, string> = {
  creator: 'Creator',
  admin: 'Admin',
  member: 'Member',
};

export function formatRole({ role, isManaged }: Membership): string {
  return isManaged ? 'Child profile' : ROLE_LABELS[role];
}
