import { MINUTE_MS, PAIRING_CODE_LIFETIME_MINUTES, type Membership } from '@tallystar/domain';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useCreatePairingCode } from '../../../hooks/managedMembers/useCreatePairingCode';
import { PairingCodeSheet, type IssuedCode } from './PairingCodeSheet';

export function OtherDeviceCard({ member }: { member: Membership }): ReactElement {
  const offlineReason = useOfflineReason();
  const createPairingCode = useCreatePairingCode(member);
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);
  const issueCode = useAsyncAction(
    async () => {
      const expiresAt = Date.now() + PAIRING_CODE_LIFETIME_MINUTES * MINUTE_MS;
      setIssuedCode({ code: await createPairingCode(), expiresAt });
    },
    { errorDisplay: 'inline' },
  );

  return (
    <Card>
      <ListRow
        isCompact
        leading={<IconTile icon={TabletSmartphone} tone="info" />}
        title="Another device"
        subtitle={`A code signs ${member.displayName} in on their own device.`}
      />
      <Button
        label="Show pairing code"
        icon={QrCodeIcon}
        variant="tint"
        disabled={!!offlineReason}
        isLoading={issueCode.isRunning}
        onPress={issueCode.run}
      />
      <FieldMessage hint={offlineReason} error={issueCode.errorMessage} />
      {issuedCode && (
        <PairingCodeSheet {...issuedCode} member={member} onClose={() => setIssuedCode(null)} />
      )}
    </Card>
  );
}
