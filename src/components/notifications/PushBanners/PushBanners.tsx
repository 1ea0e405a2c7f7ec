import { getMembershipId, NOTIFICATION_CATEGORIES, type UserNotification } from '@tallystar/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { useDocument } from '../../../hooks/data/useDocument';
import { NOTIFICATION_PRESENTATIONS } from '../../../hooks/notifications/notificationPresentations';
import { useOpenNotification } from '../../../hooks/notifications/useOpenNotification';
import { useProfile } from '../../../hooks/session/useProfile';
import { isTopRoute } from '../../../routes/pushRoute';
import { reportFailures } from '../../../services/errorReporter/reportFailures';
import { showToast } from '../../../toast/showToast';

interface PendingBannerProps {
  notification: UserNotification;
  onShown(): void;
}

function isAnnouncedByCurrentScreen(notification: UserNotification): boolean {
  const { getDestination, isAnnouncedByDestination = false } =
    NOTIFICATION_PRESENTATIONS[notification.type];
  return isAnnouncedByDestination && isTopRoute(getDestination(notification));
}

/** Waits for the actor's membership, which a new member's notification can overtake. */
function PendingBanner({ notification, onShown }: PendingBannerProps): null {
  const { actorId, groupId, type } = notification;
  const openNotification = useOpenNotification();
  const actor = useDocument('memberships', actorId && getMembershipId(groupId, actorId), groupId);
  const isActorLoading = actor.status === 'loading';

  const showBanner = useEffectEvent(() => {
    const { tone, getSentence, getDetail } = NOTIFICATION_PRESENTATIONS[type];
    showToast({
      tone,
      title: getSentence(actor.document?.displayName ?? 'Someone', notification),
      message: getDetail?.(notification),
      onPress: () => openNotification(notification),
    });
    onShown();
  });

  useEffect(() => {
    if (!isActorLoading) {
      showBanner();
    }
  }, [isActorLoading]);

  return null;
}

/** Registers the device, and shows a banner for each new notification of an unmuted category. */
export function PushBanners(): ReactElement | null {
  const { errorReporter, push } = useServices();
  const { document: profile } = useProfile();
  const canRegister = useIsOnline() && profile !== null;
  const mutedCategories = profile?.mutedCategories;
  const [notification, setNotification] = useState<UserNotification | null>(null);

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
        if (!isMuted && !isAnnouncedByCurrentScreen(message)) {
          setNotification(message);
        }
      }),
    [mutedCategories, push],
  );

  return (
    notification && (
      <PendingBanner
        key={notification.id}
        notification={notification}
        onShown={() => setNotification(null)}
      />
    )
  );
}
