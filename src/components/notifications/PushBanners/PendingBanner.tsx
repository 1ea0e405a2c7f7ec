import type { UserNotification } from '@tallystar/domain';
import { useEffect, useEffectEvent } from 'react';
import { NOTIFICATION_PRESENTATIONS } from '../../../format/notifications';
import { useActorName } from '../../../hooks/notifications/useActorName';
import { useOpenNotification } from '../../../hooks/notifications/useOpenNotification';
import { showToast } from '../../../toast/showToast';
import { isAnnouncedElsewhere } from './isAnnouncedElsewhere';

interface PendingBannerProps {
  notification: UserNotification;
  /** The banner also stands for the notifications that arrived with this one. */
  isSummary: boolean;
  onShown(): void;
}

/** A banner that waits longer behind other toasts is dropped. Activity still lists it. */
const MAX_QUEUE_TIME_MS = 7000;

/** Shows a notification's banner once its actor's name has loaded. */
export function PendingBanner({ notification, isSummary, onShown }: PendingBannerProps): null {
  const openNotification = useOpenNotification();
  const actorName = useActorName(notification);

  const showBanner = useEffectEvent((name: string) => {
    const { tone, getSentence, getDetail } = NOTIFICATION_PRESENTATIONS[notification.type];
    const queuedAt = Date.now();
    showToast({
      tone,
      title: getSentence(name, notification),
      message: isSummary
        ? 'More updates are waiting in Activity.'
        : getDetail?.(notification, name),
      onPress: () => openNotification(notification),
      isObsolete: () =>
        Date.now() - queuedAt > MAX_QUEUE_TIME_MS || isAnnouncedElsewhere(notification),
    });
    onShown();
  });

  useEffect(() => {
    if (actorName !== null) {
      showBanner(actorName);
    }
  }, [actorName]);

  return null;
}
