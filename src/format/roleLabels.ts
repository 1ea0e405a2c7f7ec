import type { Role } from '@tallystar/domain';

export const ROLE_LABELS: Record<Role, string> = {
  creator: 'Creator',
  admin: 'Admin',
  member: 'Member',
};
