import type { NotificationType, UserNotification } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../../theme';
import type { DestinationGetter } from './notificationDestinations';

export interface NotificationPresentation {
  icon: LucideIcon;
  tone: Tone;
  getSentence(actorName: string, notification: UserNotification): string;
  /** A second line. */
  getDetail?(notification: UserNotification, actorName: string): string | undefined;
  getDestination: DestinationGetter;
  /** The destination screen announces this event itself, so it needs no banner there. */
  isAnnouncedByDestination?: boolean;
}

export type PresentationsByType = Partial<Record<NotificationType, NotificationPresentation>>;
