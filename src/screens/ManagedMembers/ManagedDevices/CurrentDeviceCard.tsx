import type { Membership } from '@tallystar/domain';
import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useCreatePairingCode } from '../../../hooks/managedMembers/useCreatePairingCode';
import { useAccountActions } from '../../../hooks/session/useAccountActions';
import { useDevice } from '../../../hooks/session/useDevice';

interface CurrentDeviceCardProps {
  member: Membership;
  canSwitch: boolean;
}

export function CurrentDeviceCard({ member, canSwitch }: CurrentDeviceCardProps): ReactElement {
  const { userId, displayName } = member;
  const offlineReason = useOfflineReason();
  const createPairingCode = useCreatePairingCode(member);
  const { addPairedAccount } = useAccountActions();
  const { accounts, switchAccount } = useDevice();
  const account = accounts.find(({ user }) => user.id === userId);
  const pairing = useAsyncAction(async () => addPairedAccount(await createPairingCode()), {
    errorDisplay: 'inline',
  });
  // Pairing again is how a forgotten PIN is reset.
  const canPair = !account || !!account.pin;

  return (
    <Card>
      <ListRow
        isCompact
        leading={<IconTile icon={account ? Check : Smartphone} />}
        title={account ? `${displayName} is on this device` : 'This device'}
        subtitle={
          account
            ? 'Tap your avatar on Today to switch.'
            : 'Share it, and switch in two taps. A PIN keeps your own account locked.'
        }
      />
      {account && canSwitch && (
        <Button label={`Switch to ${displayName}`} onPress={() => switchAccount(userId)} />
      )}
      {canPair && (
        <>
          <Button
            label={account ? 'Reset forgotten PIN' : 'Use on this device'}
            variant={account ? 'tint' : 'primary'}
            disabled={!!offlineReason}
            isLoading={pairing.isRunning}
            onPress={pairing.run}
          />
          <FieldMessage hint={offlineReason} error={pairing.errorMessage} />
        </>
      )}
    </Card>
  );
}
