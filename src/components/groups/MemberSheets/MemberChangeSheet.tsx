import { FREE_PLAN_LIMITS, isPremiumGroup, type Membership } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useNow } from '../../../hooks/common/useNow';
import { useGroup } from '../../../hooks/groups/useGroup';
import { showToast } from '../../../toast/showToast';
import { CommandConfirmSheet } from '../../forms/CommandConfirmSheet/CommandConfirmSheet';
import { Notice } from '../../ui/Notice/Notice';
import { describeMemberChange, type MemberChange } from './describeMemberChange';
import { MemberSummaryRow } from './MemberSummaryRow';

interface MemberChangeSheetProps {
  member: Membership;
  change: MemberChange;
  onClose: () => void;
}

/** Says "may", since only its owner can read the new creator's entitlement. */
function DowngradeNotice({ displayName }: { displayName: string }): ReactElement {
  const { maxMembers, maxOpenTasks } = FREE_PLAN_LIMITS;
  return (
    <Notice
      tone="warning"
      title="This group may lose Premium"
      text={
        `Unless ${displayName} subscribes too, group rewards pause and nothing can be added beyond ` +
        `${maxMembers} members and ${maxOpenTasks} open tasks. ` +
        "Your subscription stays with you, and isn't cancelled."
      }
    />
  );
}

export function MemberChangeSheet({
  member,
  change,
  onClose,
}: MemberChangeSheetProps): ReactElement {
  const now = useNow();
  const { group } = useGroup(member.groupId);
  const isPremium = group !== null && isPremiumGroup(group, now);
  const setMemberRole = useCommand('setMemberRole', { errorDisplay: 'inline' });
  const transferCreatorRole = useCommand('transferCreatorRole', { errorDisplay: 'inline' });
  const removeMember = useCommand('removeMember', { errorDisplay: 'inline' });
  const input = { groupId: member.groupId, userId: member.userId };
  const command = {
    promote: { ...setMemberRole, run: () => setMemberRole.run({ ...input, role: 'admin' }) },
    demote: { ...setMemberRole, run: () => setMemberRole.run({ ...input, role: 'member' }) },
    transfer: { ...transferCreatorRole, run: () => transferCreatorRole.run(input) },
    remove: { ...removeMember, run: () => removeMember.run(input) },
  }[change];
  const { label, question, consequence, successMessage } = describeMemberChange(change, member);

  async function confirmChange(): Promise<void> {
    const outcome = await command.run();
    if (outcome.isSuccess) {
      showToast({ tone: 'success', title: successMessage });
      onClose();
    }
  }

  return (
    <CommandConfirmSheet
      command={command}
      title={question}
      message={consequence}
      confirmLabel={label}
      isDestructive={change === 'remove' || change === 'transfer'}
      onConfirm={confirmChange}
      onClose={onClose}
    >
      <MemberSummaryRow member={member} now={now} />
      {change === 'transfer' && isPremium && <DowngradeNotice displayName={member.displayName} />}
    </CommandConfirmSheet>
  );
}
