import { IDLE_LOCK_TIMEOUT_MS, MINUTE_MS } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAccountActions } from '../../../hooks/session/useAccountActions';
import { useDevice } from '../../../hooks/session/useDevice';
import { showToast } from '../../../toast/showToast';
import { AppText } from '../../ui/AppText/AppText';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { Button } from '../../ui/Button/Button';
import { SwitchRow } from '../../ui/SwitchRow/SwitchRow';

interface PinSettingsSheetProps {
  isAutoLockEnabled: boolean;
  onClose(): void;
}

export function PinSettingsSheet({
  isAutoLockEnabled,
  onClose,
}: PinSettingsSheetProps): ReactElement {
  const { activeAccount, removePin, setAutoLock } = useDevice();
  const { choosePin } = useAccountActions();
  const autoLock = useAsyncAction(setAutoLock);
  const removal = useAsyncAction(async () => {
    await removePin();
    onClose();
    showToast({ tone: 'success', title: 'PIN removed' });
  });

  async function changePin(): Promise<void> {
    onClose();
    if (await choosePin()) {
      showToast({ tone: 'success', title: 'PIN changed' });
    }
  }

  return (
    <BottomSheet isVisible title="Your PIN" onClose={onClose}>
      <SwitchRow
        title="Lock automatically"
        subtitle={`When Tallystar starts, and after ${IDLE_LOCK_TIMEOUT_MS / MINUTE_MS} minutes without use. Turn it off only on your own device.`}
        value={isAutoLockEnabled}
        onValueChange={autoLock.run}
      />
      <Button label="Change PIN" variant="tint" onPress={changePin} />
      {activeAccount?.isPinRequired ? (
        <AppText variant="caption" tone="secondary" isCentered>
          While you share this device, switching to your account always needs your PIN.
        </AppText>
      ) : (
        <Button
          label="Remove PIN"
          variant="dangerOutline"
          isLoading={removal.isRunning}
          onPress={removal.run}
        />
      )}
    </BottomSheet>
  );
}
