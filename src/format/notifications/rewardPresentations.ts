import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gift from 'lucide-react-native/icons/gift';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { formatStars } from '../formatNumbers';
import { describeRefundCause } from '../formatRewards';
import {
  createGroupDestinationGetter,
  getRewardBatchDestination,
  getRewardDestination,
  getStarHistoryDestination,
} from './notificationDestinations';
import type { PresentationsByType } from './NotificationPresentation';
import { DROPPED_REMINDER_PRESENTATION, quoteNote } from './sharedPresentations';

export const REWARD_PRESENTATIONS = {
  rewardAdded: {
    icon: Gift,
    tone: 'success',
    getSentence: (actorName, { title, eventCount = 1 }) =>
      eventCount > 1 ? `${eventCount} new rewards` : `${actorName} added the reward “${title}”`,
    getDestination: getRewardBatchDestination,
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
    getDetail: describeRefundCause,
    getDestination: getStarHistoryDestination,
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
} satisfies PresentationsByType;
