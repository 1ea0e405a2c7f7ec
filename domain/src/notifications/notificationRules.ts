import type { NotificationContent, NotificationType } from './notification';

const MEMBERSHIP_END_TYPES: NotificationType[] = ['groupLeft', 'memberRemoved', 'groupDeleted'];

/** Such a notification is for a former member, who can neither read nor open its group. */
export function isMembershipEndNotification({ type }: NotificationContent): boolean {
  return MEMBERSHIP_END_TYPES.includes(type);
}
