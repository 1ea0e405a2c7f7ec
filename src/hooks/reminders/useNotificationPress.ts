import { useContext, useEffect, useEffectEvent } from 'react';
import { PressedNotificationContext } from '../session/usePressedNotification';
import { useOpenLocalNotification } from './useOpenLocalNotification';

/** Opens each pressed notification of the enclosing account. The navigator must be ready. */
export function useNotificationPress(): void {
  const press = useContext(PressedNotificationContext);
  const openNotification = useOpenLocalNotification();

  const handlePress = useEffectEvent(() => {
    if (press) {
      press.markOpened();
      openNotification(press.notification);
    }
  });

  useEffect(() => handlePress(), [press?.notification]);
}
