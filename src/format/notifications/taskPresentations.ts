import Archive from 'lucide-react-native/icons/archive';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { formatStars } from '../formatNumbers';
import {
  createGroupDestinationGetter,
  getTaskBatchDestination,
  getTaskDestination,
} from './notificationDestinations';
import type { PresentationsByType } from './NotificationPresentation';
import { DROPPED_REMINDER_PRESENTATION } from './sharedPresentations';

export const TASK_PRESENTATIONS = {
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
} satisfies PresentationsByType;
