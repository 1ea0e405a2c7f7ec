import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAppDispatch } from '../../../hooks/common/storeHooks';
import { useServices } from '../../../hooks/common/useServices';
import { notificationAccessRead } from '../../../redux/reminders/reminderDeviceSlice';
import { PermissionSheet } from '../../ui/PermissionSheet/PermissionSheet';

interface NotificationAccessSheetProps {
  isVisible: boolean;
  /** Called after `onClose` when the user has granted, denied or skipped the permission. */
  onAnswer?: () => void;
  onClose: () => void;
}

const REASONS = [
  {
    icon: BellRing,
    title: 'A nudge at the right time',
    text: 'Reminders ring even when Tallystar is closed.',
  },
  {
    icon: CircleCheck,
    title: 'You stay in control',
    text: "Turn off what you don't need, or set quiet hours.",
  },
];

export function NotificationAccessSheet({
  isVisible,
  onAnswer,
  onClose,
}: NotificationAccessSheetProps): ReactElement {
  const { notificationScheduler } = useServices();
  const dispatch = useAppDispatch();

  function finishPrompt(): void {
    onClose();
    onAnswer?.();
  }

  const request = useAsyncAction(async () => {
    const access = await notificationScheduler.requestAccess();
    dispatch(notificationAccessRead({ ...access, wasRequested: true }));
    finishPrompt();
  });

  return (
    <PermissionSheet
      isVisible={isVisible}
      title="Allow notifications"
      reasons={REASONS}
      isRequesting={request.isRunning}
      onContinue={request.run}
      onSkip={finishPrompt}
      onClose={onClose}
    />
  );
}
