import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { formatStars } from '../formatNumbers';
import {
  createGroupDestinationGetter,
  getStarHistoryDestination,
  getTaskDestination,
} from './notificationDestinations';
import type { PresentationsByType } from './NotificationPresentation';
import { quoteNote } from './sharedPresentations';

export const APPROVAL_PRESENTATIONS = {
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
    getDestination: getStarHistoryDestination,
  },
} satisfies PresentationsByType;
