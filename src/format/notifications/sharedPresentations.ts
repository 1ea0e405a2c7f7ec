import type { UserNotification } from '@tallystar/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { NotificationPresentation } from './NotificationPresentation';

export const DROPPED_REMINDER_PRESENTATION: Omit<NotificationPresentation, 'getDestination'> = {
  icon: BellOff,
  tone: 'warning',
  getSentence: (_actorName, { title }) => `Your reminder for “${title}” won't ring`,
  getDetail: ({ isDateRemoved }) =>
    isDateRemoved ? 'Its date was removed.' : 'The new date is too soon for it.',
};

export function quoteNote({ note }: UserNotification): string | undefined {
  return note && `“${note}”`;
}
