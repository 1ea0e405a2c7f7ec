import * as z from 'zod/mini';
import { buildSingleLineSchema, DomainError, emojiSchema } from '../common';
import type { NotificationCategory, QuietHours } from '../notifications';

export const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = buildSingleLineSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter your name.');

/** Null shows the initial of the name. */
export const avatarEmojiSchema = z.nullable(emojiSchema);

export interface User {
  id: string;
  displayName: string;
  avatarEmoji?: string | null;
  /** Null for a managed member. */
  email: string | null;
  createdAt: number;
  /** True for a child's profile. Only the server writes it, and it never changes. */
  isManaged?: boolean;
  /** The one group of a managed member. */
  managedGroupId?: string;
  /** The admin who added a managed member, and confirmed the parent's permission. */
  addedByUserId?: string;
  pushToken?: string | null;
  blockedUserIds?: string[];
  mutedCategories?: NotificationCategory[];
  /** The reminder offset for assigned work. Null is off, and absent is the app's default. */
  defaultReminderMinutes?: number | null;
  quietHours?: QuietHours | null;
  /** Set by the server when `deleteAccount` starts. From then on the deletion always finishes. */
  isDeleting?: boolean;
}

/** An account in deletion takes no new membership or creator role, which would block the deletion. */
export function findAccountDeletingError(user: User | undefined): DomainError | null {
  return user?.isDeleting
    ? new DomainError('ACCOUNT_DELETING', `userId=${user.id} is being deleted`)
    : null;
}
