import type { NotificationType, UserNotification } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import type { RootRoute } from '../routes/pushRoute';
import type { Tone } from '../theme';
import { formatStars } from './formatNumbers';
import { describeRefundCause } from './formatRewards';

type DestinationGetter = (notification: UserNotification) => RootRoute;

interface NotificationPresentation {
  icon: LucideIcon;
  tone: Tone;
  getSentence(actorName: string, notification: UserNotification): string;
  /** A second line. */
  getDetail?(notification: UserNotification, actorName: string): string | undefined;
  getDestination: DestinationGetter;
  /** The destination screen announces this event itself, so it needs no banner there. */
  isAnnouncedByDestination?: boolean;
}

const ROLE_PHRASES: Record<string, string> = {
  creator: 'the creator',
  admin: 'an admin',
  member: 'a member',
};

function quoteNote({ note }: UserNotification): string | undefined {
  return note && `“${note}”`;
}

function getTaskDestination({ groupId, subjectId }: UserNotification): RootRoute {
  return { name: 'TaskDetail', params: { groupId, taskId: subjectId } };
}

function getRewardDestination({ groupId, subjectId }: UserNotification): RootRoute {
  return { name: 'RewardDetail', params: { groupId, rewardId: subjectId } };
}

function getTaskBatchDestination(notification: UserNotification): RootRoute {
  const { groupId, eventCount = 1 } = notification;
  return eventCount > 1
    ? { name: 'GroupHome', params: { groupId } }
    : getTaskDestination(notification);
}

function getGroupListDestination(): RootRoute {
  return { name: 'MainTabs', params: { screen: 'Groups' } };
}

function createGroupDestinationGetter(
  name: 'Approvals' | 'Fulfillment' | 'GroupHome' | 'Members' | 'MyRedemptions',
): DestinationGetter {
  return ({ groupId }) => ({ name, params: { groupId } });
}

const DROPPED_REMINDER_PRESENTATION: Omit<NotificationPresentation, 'getDestination'> = {
  icon: BellOff,
  tone: 'warning',
  getSentence: (_actorName, { title }) => `Your reminder for “${title}” won't ring`,
  getDetail: ({ isDateRemoved }) =>
    isDateRemoved ? 'Its date was removed.' : 'The new date is too soon for it.',
};

/** How each notification looks, in Activity and as a banner, and what a tap on it opens. */
export const NOTIFICATION_PRESENTATIONS: Record<NotificationType, NotificationPresentation> = {
  submissionReceived: {
    icon: ClipboardCheck,
    tone: 'info',
    getSentence: (actorName, { title }) => `${actorName} submitted “${title}”`,
    getDestination: createGroupDestinationGetter('Approvals'),
    isAnnouncedByDestination: true,
  },
  taskCreditRequested: {
    icon: ClipboardCheck,
    tone: 'info',
    getSentence: (actorName, { title }) => `${actorName} asks you to mark “${title}” done`,
    getDetail: () => 'Their work arrived too late to be submitted.',
    getDestination: ({ groupId, subjectId, actorId }) => ({
      name: 'CreditRequest',
      params: { groupId, taskId: subjectId, userId: actorId ?? '' },
    }),
  },
  submissionApproved: {
    icon: Star,
    tone: 'success',
    getSentence: (actorName, { title }) => `${actorName} approved “${title}”`,
    getDetail: ({ stars = 0 }) => `You earned ${formatStars(stars)}.`,
    getDestination: getTaskDestination,
    isAnnouncedByDestination: true,
  },
  submissionRejected: {
    icon: Undo2,
    tone: 'danger',
    getSentence: (actorName, { title }) => `${actorName} sent back “${title}”`,
    getDetail: quoteNote,
    getDestination: getTaskDestination,
    isAnnouncedByDestination: true,
  },
  taskAdded: {
    icon: ListPlus,
    tone: 'info',
    getSentence: (actorName, { title, eventCount = 1 }) =>
      eventCount > 1 ? `${eventCount} new tasks` : `${actorName} added “${title}”`,
    getDestination: getTaskBatchDestination,
  },
  taskAssigned: {
    icon: ListPlus,
    tone: 'info',
    getSentence: (actorName, { title, eventCount = 1 }) =>
      eventCount > 1 ? `${eventCount} new tasks for you` : `${actorName} put you on “${title}”`,
    getDestination: getTaskBatchDestination,
  },
  turnAssigned: {
    icon: Repeat,
    tone: 'info',
    getSentence: (_actorName, { title }) => `It's now your turn for “${title}”`,
    getDestination: getTaskDestination,
  },
  taskSubtasksChanged: {
    icon: ListChecks,
    tone: 'warning',
    getSentence: (actorName, { title }) => `${actorName} changed the subtasks of “${title}”`,
    getDestination: getTaskDestination,
  },
  completionRecorded: {
    icon: Star,
    tone: 'success',
    getSentence: (actorName, { title }) => `${actorName} marked “${title}” done for you`,
    getDetail: ({ stars = 0 }) => `You earned ${formatStars(stars)}.`,
    getDestination: getTaskDestination,
  },
  approvalRevoked: {
    icon: Undo2,
    tone: 'warning',
    getSentence: (actorName, { title }) => `${actorName} undid the approval of “${title}”`,
    getDetail: ({ stars = 0 }) => `That took back ${formatStars(stars)}.`,
    getDestination: getTaskDestination,
  },
  balanceAdjusted: {
    icon: Star,
    tone: 'info',
    getSentence: (actorName, { stars = 0 }) =>
      stars > 0
        ? `${actorName} gave you ${formatStars(stars)}`
        : `${actorName} took away ${formatStars(-stars)}`,
    getDetail: quoteNote,
    getDestination: ({ groupId, userId }) => ({ name: 'StarHistory', params: { groupId, userId } }),
  },
  enrollmentOffered: {
    icon: ArrowLeftRight,
    tone: 'info',
    getSentence: (actorName, { title }) => `${actorName} asks if someone can take “${title}”`,
    getDestination: getTaskDestination,
  },
  offerTaken: {
    icon: ArrowLeftRight,
    tone: 'success',
    getSentence: (actorName, { title }) => `${actorName} took over “${title}” for you`,
    getDestination: getTaskDestination,
  },
  enrollmentReassigned: {
    icon: ArrowLeftRight,
    tone: 'info',
    getSentence: (actorName, { title }) => `${actorName} handed “${title}” to you`,
    getDestination: getTaskDestination,
  },
  completionRequested: {
    icon: BellRing,
    tone: 'warning',
    getSentence: (actorName, { title }) => `${actorName} nudged you about “${title}”`,
    getDestination: getTaskDestination,
  },
  taskStarsChanged: {
    icon: Star,
    tone: 'warning',
    getSentence: (actorName, { title, stars = 0 }) =>
      `${actorName} made “${title}” worth ${formatStars(stars)}`,
    getDestination: getTaskDestination,
  },
  taskDeadlineChanged: {
    icon: CalendarClock,
    tone: 'warning',
    getSentence: (actorName, { title }) => `${actorName} changed the deadline of “${title}”`,
    getDestination: getTaskDestination,
  },
  taskReminderDropped: { ...DROPPED_REMINDER_PRESENTATION, getDestination: getTaskDestination },
  taskArchived: {
    icon: Archive,
    tone: 'neutral',
    getSentence: (actorName, { title }) => `${actorName} archived “${title}”`,
    getDestination: getTaskDestination,
  },
  enrollmentReleased: {
    icon: UserMinus,
    tone: 'neutral',
    getSentence: (actorName, { title }) => `${actorName} took you off “${title}”`,
    getDestination: getTaskDestination,
  },
  seriesPaused: {
    icon: CirclePause,
    tone: 'warning',
    getSentence: (_actorName, { title }) => `Some tasks in ${title} can't repeat for now`,
    getDetail: () => 'They continue when the group has room for more open tasks.',
    getDestination: createGroupDestinationGetter('GroupHome'),
  },
  seriesUnassigned: {
    icon: Repeat,
    tone: 'warning',
    getSentence: (_actorName, { title }) => `“${title}” is now open to anyone`,
    getDetail: () => 'Everyone who was on it has left the group.',
    getDestination: getTaskDestination,
  },
  rewardAdded: {
    icon: Gift,
    tone: 'success',
    getSentence: (actorName, { title, eventCount = 1 }) =>
      eventCount > 1 ? `${eventCount} new rewards` : `${actorName} added the reward “${title}”`,
    getDestination: notification =>
      (notification.eventCount ?? 1) > 1
        ? { name: 'GroupHome', params: { groupId: notification.groupId, screen: 'Rewards' } }
        : getRewardDestination(notification),
  },
  rewardRenamed: {
    icon: PenLine,
    tone: 'warning',
    getSentence: (actorName, { title, previousTitle }) =>
      `${actorName} renamed “${previousTitle}” to “${title}”`,
    getDetail: () => 'The stars that you chipped in still count toward it.',
    getDestination: getRewardDestination,
  },
  rewardExpiryChanged: {
    icon: CalendarClock,
    tone: 'warning',
    getSentence: (actorName, { title }) => `${actorName} changed when “${title}” ends`,
    getDestination: getRewardDestination,
  },
  rewardReminderDropped: { ...DROPPED_REMINDER_PRESENTATION, getDestination: getRewardDestination },
  rewardFunded: {
    icon: PartyPopper,
    tone: 'success',
    getSentence: (_actorName, { title }) => `“${title}” is funded!`,
    getDetail: ({ stars = 0 }) => `The group pooled ${formatStars(stars)}.`,
    getDestination: getRewardDestination,
  },
  starsRefunded: {
    icon: RotateCcw,
    tone: 'info',
    getSentence: (_actorName, { title, stars = 0 }) =>
      `You got ${formatStars(stars)} back from “${title}”`,
    getDetail: (notification, actorName) => describeRefundCause(notification, actorName),
    getDestination: ({ groupId, userId }) => ({ name: 'StarHistory', params: { groupId, userId } }),
  },
  redemptionRequested: {
    icon: Gift,
    tone: 'info',
    getSentence: (actorName, { title, isIndividualReward }) =>
      isIndividualReward
        ? `${actorName} redeemed “${title}”`
        : `“${title}” is ready to be fulfilled`,
    getDestination: createGroupDestinationGetter('Fulfillment'),
    isAnnouncedByDestination: true,
  },
  redemptionFulfilled: {
    icon: PackageCheck,
    tone: 'success',
    getSentence: (actorName, { title }) => `${actorName} fulfilled “${title}”`,
    getDetail: quoteNote,
    getDestination: createGroupDestinationGetter('MyRedemptions'),
  },
  memberJoined: {
    icon: UserPlus,
    tone: 'success',
    getSentence: (actorName, { title, eventCount = 1 }) =>
      eventCount > 1
        ? `${actorName} and ${eventCount - 1} more joined ${title}`
        : `${actorName} joined ${title}`,
    getDestination: createGroupDestinationGetter('Members'),
  },
  memberLeft: {
    icon: UserMinus,
    tone: 'neutral',
    getSentence: (actorName, { title }) => `${actorName} left ${title}`,
    getDestination: createGroupDestinationGetter('Members'),
  },
  groupLeft: {
    icon: UserMinus,
    tone: 'neutral',
    getSentence: (_actorName, { title }) => `You left ${title}`,
    getDestination: getGroupListDestination,
  },
  memberRemoved: {
    icon: UserMinus,
    tone: 'warning',
    getSentence: (_actorName, { title }) => `You were removed from ${title}`,
    getDestination: getGroupListDestination,
  },
  groupDeleted: {
    icon: Archive,
    tone: 'warning',
    getSentence: (_actorName, { title }) => `${title} was deleted by its creator`,
    getDestination: getGroupListDestination,
  },
  joinDenied: {
    icon: UserX,
    tone: 'warning',
    getSentence: (_actorName, { title }) => `Someone couldn't join ${title}`,
    getDetail: () => 'The group is full.',
    getDestination: createGroupDestinationGetter('Members'),
  },
  roleChanged: {
    icon: ShieldCheck,
    tone: 'info',
    getSentence: (actorName, { title, note = 'member' }) =>
      `${actorName} made you ${ROLE_PHRASES[note]} of ${title}`,
    getDestination: createGroupDestinationGetter('GroupHome'),
  },
  messageReported: {
    icon: Flag,
    tone: 'danger',
    getSentence: actorName => `${actorName} reported a message`,
    getDestination: ({ groupId, subjectId }) => ({
      name: 'ReportedMessage',
      params: { groupId, messageId: subjectId },
    }),
  },
};
