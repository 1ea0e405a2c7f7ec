import type { NotificationType, UserNotification } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { formatStars } from '../../format';
import type { RootRoute } from '../../routes/pushRoute';
import type { Tone } from '../../theme';

type DestinationGetter = (notification: UserNotification) => RootRoute;

interface NotificationPresentation {
  icon: LucideIcon;
  tone: Tone;
  getSentence(actorName: string, notification: UserNotification): string;
  /** A second line. */
  getDetail?(notification: UserNotification): string | undefined;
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

function createGroupDestinationGetter(
  name: 'Approvals' | 'Fulfillment' | 'GroupHome' | 'Members' | 'MyRedemptions',
): DestinationGetter {
  return ({ groupId }) => ({ name, params: { groupId } });
}

/** How each notification looks, in Activity and as a banner, and what a tap on it opens. */
export const NOTIFICATION_PRESENTATIONS: Record<NotificationType, NotificationPresentation> = {
  submissionReceived: {
    icon: ClipboardCheck,
    tone: 'info',
    getSentence: (actorName, { title }) => `${actorName} submitted “${title}”`,
    getDestination: createGroupDestinationGetter('Approvals'),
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
    getSentence: (_actorName, { title }) => `“${title}” can't repeat for now`,
    getDetail: () => 'It continues when the group has room for another open task.',
    getDestination: getTaskDestination,
  },
  rewardFunded: {
    icon: PartyPopper,
    tone: 'success',
    getSentence: (_actorName, { title }) => `“${title}” is funded!`,
    getDetail: ({ stars = 0 }) => `The group pooled ${formatStars(stars)}.`,
    getDestination: ({ groupId, subjectId }) => ({
      name: 'RewardDetail',
      params: { groupId, rewardId: subjectId },
    }),
  },
  starsRefunded: {
    icon: RotateCcw,
    tone: 'info',
    getSentence: (_actorName, { title, stars = 0 }) =>
      `You got ${formatStars(stars)} back from “${title}”`,
    getDestination: ({ groupId, userId }) => ({ name: 'StarHistory', params: { groupId, userId } }),
  },
  redemptionRequested: {
    icon: Gift,
    tone: 'info',
    // The actor of a group reward's redemption is only its last contributor.
    getSentence: (_actorName, { title }) => `“${title}” is ready to be fulfilled`,
    getDestination: createGroupDestinationGetter('Fulfillment'),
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
    getSentence: (actorName, { title }) => `${actorName} joined ${title}`,
    getDestination: createGroupDestinationGetter('Members'),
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
