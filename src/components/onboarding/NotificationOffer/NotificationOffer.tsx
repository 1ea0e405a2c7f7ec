import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/common/storeHooks';
import {
  notificationOfferDismissed,
  selectIsNotificationOfferDismissed,
} from '../../../redux/onboarding/onboardingSlice';
import { selectNotificationPermission } from '../../../redux/reminders/reminderDeviceSlice';
import { NotificationAccessSheet } from '../../notifications/NotificationAccess/NotificationAccessSheet';
import { Button } from '../../ui/Button/Button';
import { ButtonRow } from '../../ui/ButtonRow/ButtonRow';
import { Card } from '../../ui/Card/Card';
import { IconTile } from '../../ui/IconTile/IconTile';
import { ListRow } from '../../ui/ListRow/ListRow';

interface NotificationOfferProps {
  title: string;
  /** What the user would be notified of. */
  reason: string;
}

/** Offers the notification permission until this device has answered once. */
export function NotificationOffer({ title, reason }: NotificationOfferProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  const isDismissed = useAppSelector(selectIsNotificationOfferDismissed);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function dismissOffer(): void {
    dispatch(notificationOfferDismissed());
  }

  if (permission !== 'undetermined' || isDismissed) {
    return null;
  }
  return (
    <Card>
      <ListRow isCompact leading={<IconTile icon={BellRing} />} title={title} subtitle={reason} />
      <ButtonRow isLastWide>
        <Button label="Not now" variant="outline" size="small" onPress={dismissOffer} />
        <Button
          label="Turn on"
          accessibilityLabel="Turn on notifications"
          variant="tint"
          size="small"
          onPress={() => setIsSheetVisible(true)}
        />
      </ButtonRow>
      <NotificationAccessSheet
        isVisible={isSheetVisible}
        onAnswer={dismissOffer}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}
