import type { Membership } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { formatRole } from '../../../format/roleLabels';
import { ActionSheet } from '../../ui/ActionSheet/ActionSheet';
import { describeMemberChange, type MemberChange } from './describeMemberChange';
import { MemberChangeSheet } from './MemberChangeSheet';

interface MemberMenuProps {
  members: Membership[];
  /** Null closes the menu. */
  membershipId: string | null;
  onClose: () => void;
}

interface MenuSelection {
  membershipId: string;
  change: MemberChange;
}

const CHANGE_ICONS: Record<MemberChange, LucideIcon> = {
  promote: ShieldCheck,
  demote: ShieldOff,
  transfer: Crown,
  remove: UserMinus,
};

function listChanges({ role, isManaged }: Membership): MemberChange[] {
  return isManaged ? ['remove'] : [role === 'admin' ? 'demote' : 'promote', 'transfer', 'remove'];
}

/** The creator's menu for a member, and its confirmation. Both close if the member leaves. */
export function MemberMenu({ members, membershipId, onClose }: MemberMenuProps): ReactElement {
  const [selection, setSelection] = useState<MenuSelection | null>(null);
  const member = members.find(({ id }) => id === membershipId);
  const selectedMember = members.find(({ id }) => id === selection?.membershipId);

  return (
    <>
      {member && (
        <ActionSheet
          isVisible
          title={member.displayName}
          subtitle={formatRole(member)}
          onClose={onClose}
          actions={listChanges(member).map(change => ({
            label: describeMemberChange(change, member).label,
            icon: CHANGE_ICONS[change],
            isDestructive: change === 'remove',
            onPress: () => setSelection({ membershipId: member.id, change }),
          }))}
        />
      )}
      {selection && selectedMember && (
        <MemberChangeSheet
          member={selectedMember}
          change={selection.change}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
