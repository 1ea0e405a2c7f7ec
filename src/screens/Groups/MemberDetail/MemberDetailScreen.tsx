import { findDelegationError, findManageMemberError } from '@tallystar/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { FormerMemberState } from '../../../components/groups/FormerMemberState/FormerMemberState';
import { MemberMenu } from '../../../components/groups/MemberSheets/MemberMenu';
import { HeroBar } from '../../../components/ui/Hero/HeroBar';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useGroupToday } from '../../../hooks/groups/useGroupToday';
import { useMembers } from '../../../hooks/groups/useMembers';
import type { RootScreenProps } from '../../../routes/routes';
import { MemberOverview } from './MemberOverview';

export function MemberDetailScreen({
  navigation,
  route,
}: RootScreenProps<'MemberDetail'>): ReactElement {
  const { groupId, userId } = route.params;
  const { group, membership, isAdmin, ...groupState } = useGroup(groupId);
  const { members, ...membersState } = useMembers(groupId);
  const today = useGroupToday(groupId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const member = members.find(candidate => candidate.userId === userId);

  if (!group || !membership || !member) {
    return (
      <Screen header={<ScreenHeader title="Member" onBack={navigation.goBack} />}>
        <ScrollableLoadFallback state={member ? groupState : membersState}>
          <FormerMemberState />
        </ScrollableLoadFallback>
      </Screen>
    );
  }

  const menuButton = !findManageMemberError(membership, member) && (
    <IconButton
      icon={Ellipsis}
      label={`Manage ${member.displayName}`}
      onPress={() => setIsMenuOpen(true)}
    />
  );
  return (
    <Screen header={<HeroBar onBack={navigation.goBack} actions={menuButton} />}>
      {/* The key starts a new list at midnight. */}
      <MemberOverview
        key={`${member.id}/${today}`}
        group={group}
        member={member}
        today={today}
        isAdmin={isAdmin}
        isDelegate={!findDelegationError(membership, member)}
      />
      <MemberMenu
        members={members}
        membershipId={isMenuOpen ? member.id : null}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
