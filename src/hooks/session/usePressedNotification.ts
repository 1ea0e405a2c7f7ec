import { createContext, useEffect, useState } from 'react';
import type { Device } from '../../redux/device/deviceState';
import type { LocalNotification } from '../../services/notifications/NotificationScheduler';

interface PressedNotification {
  notification: LocalNotification;
  markOpened(): void;
}

export const PressedNotificationContext = createContext<PressedNotification | null>(null);

/**
 * Brings the account of each pressed notification to the front, and holds the notification until
 * that account has been unlocked and has opened it. Leaving for another account drops it.
 */
export function usePressedNotification({
  activeSession,
  switchAccount,
}: Device): PressedNotification | null {
  const { notificationScheduler } = activeSession.services;
  const [notification, setNotification] = useState<LocalNotification | null>(null);
  if (notification && notification.userId !== activeSession.user?.id) {
    setNotification(null);
  }

  useEffect(
    () =>
      notificationScheduler.onPress(async pressedNotification => {
        await switchAccount(pressedNotification.userId);
        setNotification(pressedNotification);
      }),
    [notificationScheduler, switchAccount],
  );

  return notification && { notification, markOpened: () => setNotification(null) };
}
