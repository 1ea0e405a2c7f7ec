import { NOTIFICATION_CATEGORIES, type UserNotification } from '@tallystar/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { useProfile } from '../../../hooks/session/useProfile';
import { reportFailures } from '../../../services/errorReporter/reportFailures';
import { isAnnouncedElsewhere } from './isAnnouncedElsewhere';
import { PendingBanner } from './PendingBanner';

/** More notifications than this, arriving together, share one banner. */
const MAX_SEPARATE_BANNERS = 3;

/** Registers the device, and shows a banner for each new notification of an unmuted category. */
export function PushBanners(): ReactElement | null {
  const { errorReporter, push } = useServices();
  const { document: profile } = useProfile();
  const canRegister = useIsOnline() && profile !== null;
  const mutedCategories = profile?.mutedCategories;
  const [notifications, setNotifications] = useState<UserNotification[]>([]);

  useEffect(() => {
    if (canRegister) {
      // The next connection repeats a registration that fails.
      void reportFailures(errorReporter, 'registerPush', [push.register()]);
    }
  }, [canRegister, errorReporter, push]);

  useEffect(
    () =>
      push.onMessage(message => {
        const isMuted = mutedCategories?.includes(NOTIFICATION_CATEGORIES[message.type]);
        if (!isMuted && !isAnnouncedElsewhere(message)) {
          setNotifications(current => [...current, message]);
        }
      }),
    [mutedCategories, push],
  );

  const [notification] = notifications;
  if (!notification) {
    return null;
  }
  const isSummary = notifications.length > MAX_SEPARATE_BANNERS;
  const shownCount = isSummary ? notifications.length : 1;
  return (
    <PendingBanner
      key={`${notification.id}/${notification.createdAt}`}
      notification={notification}
      isSummary={isSummary}
      onShown={() => setNotifications(current => current.slice(shownCount))}
    />
  );
}
