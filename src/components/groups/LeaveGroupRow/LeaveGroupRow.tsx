import { findLeaveGroupError, type Group, type Membership } from '@tallystar/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { describeError } from '../../../errors/errorMessages';
import { formatStars } from '../../../format';
import { useCommand } from '../../../hooks/actions/useCommand';
import { showToast } from '../../../toast/showToast';
import { CommandConfirmSheet } from '../../forms/CommandConfirmSheet/CommandConfirmSheet';
import { OwedRewardsNotice } from '../../rewards/OwedRewardsNotice/OwedRewardsNotice';
import { IconTile } from '../../ui/IconTile/IconTile';
import { ListRow } from '../../ui/ListRow/ListRow';

interface LeaveGroupRowProps {
  group: Group;
  membership: Membership;
}

function describeLeaving({ starBalance }: Membership): string {
  const consequence =
    "You'll lose access to its tasks, rewards and chat, and any work you haven't submitted is dropped.";
  return starBalance > 0
    ? `${consequence} You get your ${formatStars(starBalance)} back if you join again.`
    : consequence;
}

export function LeaveGroupRow({ group, membership }: LeaveGroupRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveGroup = useCommand('leaveGroup', { errorDisplay: 'inline' });
  const leaveError = findLeaveGroupError(membership);

  async function confirmLeaving(): Promise<void> {
    const outcome = await leaveGroup.run({ groupId: group.id });
    if (outcome.isSuccess) {
      setIsConfirming(false);
      showToast({ tone: 'success', title: `You left ${group.name}` });
    }
  }

  return (
    <>
      <ListRow
        title="Leave group"
        titleTone="danger"
        subtitle={leaveError ? describeError(leaveError) : undefined}
        leading={<IconTile icon={LogOut} tone="danger" isDimmed={!!leaveError} />}
        disabled={!!leaveError}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CommandConfirmSheet
          command={leaveGroup}
          title={`Leave ${group.name}?`}
          message={describeLeaving(membership)}
          confirmLabel="Leave group"
          isDestructive
          onConfirm={confirmLeaving}
          onClose={() => setIsConfirming(false)}
        >
          <OwedRewardsNotice groupIds={[group.id]} />
        </CommandConfirmSheet>
      )}
    </>
  );
}
