import type { NotificationType } from '@tallystar/domain';
import { APPROVAL_PRESENTATIONS } from './approvalPresentations';
import { MEMBER_PRESENTATIONS } from './memberPresentations';
import type { NotificationPresentation } from './NotificationPresentation';
import { REWARD_PRESENTATIONS } from './rewardPresentations';
import { TASK_PRESENTATIONS } from './taskPresentations';

/** How each notification looks, in Activity and as a banner, and what a tap on it opens. */
export const NOTIFICATION_PRESENTATIONS: Record<NotificationType, NotificationPresentation> = {
  ...APPROVAL_PRESENTATIONS,
  ...TASK_PRESENTATIONS,
  ...REWARD_PRESENTATIONS,
  ...MEMBER_PRESENTATIONS,
};
