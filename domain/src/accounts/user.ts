import { buildSingleLineSchema } from '../common';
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
}
