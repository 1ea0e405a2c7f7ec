import type { Membership } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet/ActionSheet';
import { ROLE_LABELS } from '../../format/roleLabels';
import { describeMemberChange, type MemberChange } from './describeMemberChange';
import { MemberChangeSheet } from './MemberChangeSheet';

interface MemberMenuProps {
  /** Null closes the menu. */
  member: Membership | null;
  isPremium: boolean;
  onClose: () => void;
}

interface MenuSelection {
  member: Membership;
  change: MemberChange;
}

const CHANGE_ICONS: Record<MemberChange, LucideIcon> = {
  promote: ShieldCheck,
  demote: ShieldOff,
  transfer: Crown,
  remove: UserMinus,
};

function listChanges({ role }: Membership): MemberChange[] {
  return [role === 'admin' ? 'demote' : 'promote', 'transfer', 'remove'];
}

/** The creator's actions on a member, each followed by its confirmation. */
export function MemberMenu({ member, isPremium, onClose }: MemberMenuProps): ReactElement {
  const [selection, setSelection] = useState<MenuSelection | null>(null);
  return (
    <>
      {member && (
        <ActionSheet
          isVisible
          title={member.displayName}
          subtitle={ROLE_LABELS[member.role]}
          onClose={onClose}
          actions={listChanges(member).map(change => ({
            label: describeMemberChange(change, member).label,
            icon: CHANGE_ICONS[change],
            isDestructive: change === 'remove',
            onPress: () => setSelection({ member, change }),
          }))}
        />
      )}
      {selection && (
        <MemberChangeSheet
          {...selection}
          isPremium={isPremium}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
