import { buildSingleLineSchema, DomainError } from '../common';
import type { NotificationCategory } from '../notifications';

export const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = buildSingleLineSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter your name.');

export interface User {
  id: string;
  displayName: string;
  email: string;
  createdAt: number;
  pushToken?: string | null;
  blockedUserIds?: string[];
  mutedCategories?: NotificationCategory[];
  /** Set by the server when `deleteAccount` starts. From then on the deletion always finishes. */
  isDeleting?: boolean;
}

/** An account in deletion takes no new membership or creator role, which would block the deletion. */
export function findAccountDeletingError(user: User | undefined): DomainError | null {
  return user?.isDeleting
    ? new DomainError('ACCOUNT_DELETING', `userId=${user.id} is being deleted`)
    : null;
}
