import Archive from 'lucide-react-native/icons/archive';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { createGroupDestinationGetter, getGroupListDestination } from './notificationDestinations';
import type { PresentationsByType } from './NotificationPresentation';

const ROLE_PHRASES: Record<string, string> = {
  creator: 'the creator',
  admin: 'an admin',
  member: 'a member',
};

export const MEMBER_PRESENTATIONS = {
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
} satisfies PresentationsByType;
