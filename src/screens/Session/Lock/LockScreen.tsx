import type { ReactElement } from 'react';
import { ForgotPinButton } from '../../../components/family/PinEntry/ForgotPinButton';
import { PinCheck } from '../../../components/family/PinEntry/PinCheck';
import { Button } from '../../../components/ui/Button/Button';
import { useAccountName } from '../../../hooks/family/useAccountName';
import { useHardwareBack } from '../../../hooks/family/useHardwareBack';
import { useAccountActions } from '../../../hooks/session/useAccountActions';
import { useDevice } from '../../../hooks/session/useDevice';

export function LockScreen(): ReactElement {
  const { accounts, hasPreviousAccount, returnToPreviousAccount } = useDevice();
  const { openSwitcher } = useAccountActions();
  const goBack = hasPreviousAccount ? returnToPreviousAccount : undefined;
  useHardwareBack(goBack);

  return (
    <PinCheck
      title={useAccountName()}
      onBack={goBack}
      footer={
        <>
          <ForgotPinButton />
          {accounts.length > 1 && (
            <Button label="Someone else" variant="text" onPress={openSwitcher} />
          )}
        </>
      }
    />
  );
}
