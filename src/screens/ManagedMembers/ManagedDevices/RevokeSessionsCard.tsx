import type { Membership } from '@tallystar/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { CommandConfirmSheet } from '../../../components/forms/CommandConfirmSheet/CommandConfirmSheet';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { formatCount } from '../../../format';
import { useCommand } from '../../../hooks/actions/useCommand';
import { showToast } from '../../../toast/showToast';

/** It stays enabled without a device, because the command also cancels unused pairing codes. */
export function RevokeSessionsCard({ member }: { member: Membership }): ReactElement {
  const { groupId, userId, displayName, pairingTimes = [] } = member;
  const [isConfirming, setIsConfirming] = useState(false);
  const revokeSessions = useCommand('revokeManagedSessions', { errorDisplay: 'inline' });

  async function confirmRevocation(): Promise<void> {
    const outcome = await revokeSessions.run({ groupId, userId });
    if (outcome.isSuccess) {
      setIsConfirming(false);
      showToast({ tone: 'success', title: `${displayName} is signed out everywhere` });
    }
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={LogOut} tone="danger" />}
          title="Sign out all devices"
          titleTone="danger"
          subtitle={
            pairingTimes.length > 0
              ? `Signed in on ${formatCount(pairingTimes.length, 'device')}`
              : 'Not signed in on any device'
          }
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <CommandConfirmSheet
          command={revokeSessions}
          title={`Sign ${displayName} out everywhere?`}
          message="Every device loses access right away, and unused pairing codes stop working. Tasks and stars stay."
          confirmLabel="Sign out"
          isDestructive
          onConfirm={confirmRevocation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
