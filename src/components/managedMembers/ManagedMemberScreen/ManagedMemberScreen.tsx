import { findDelegationError, type Group, type Membership } from '@tallystar/domain';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMembers } from '../../../hooks/groups/useMembers';
import { ScrollableLoadFallback } from '../../common/LoadFallback/LoadFallback';
import { MemberAvatar } from '../../common/MemberAvatar/MemberAvatar';
import { Screen } from '../../common/Screen/Screen';
import { AdminOnlyState } from '../../groups/AdminOnlyState/AdminOnlyState';
import { FormerMemberState } from '../../groups/FormerMemberState/FormerMemberState';
import { ScreenHeader } from '../../ui/ScreenHeader/ScreenHeader';

interface ManagedMemberScreenProps {
  groupId: string;
  userId: string;
  title: string;
  formatSubtitle(member: Membership): string;
  renderContent(member: Membership, group: Group): ReactNode;
}

/** The frame of a screen on which an admin acts for a managed member. */
export function ManagedMemberScreen({
  groupId,
  userId,
  title,
  formatSubtitle,
  renderContent,
}: ManagedMemberScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const { group, membership, ...groupState } = useGroup(groupId);
  const { members, ...membersState } = useMembers(groupId);
  const member = members.find(candidate => candidate.userId === userId);

  function renderBody(): ReactNode {
    if (!group || !membership || !member) {
      return (
        <ScrollableLoadFallback state={member ? groupState : membersState}>
          <FormerMemberState />
        </ScrollableLoadFallback>
      );
    }
    return findDelegationError(membership, member) ? (
      <AdminOnlyState />
    ) : (
      renderContent(member, group)
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={member && formatSubtitle(member)}
          actions={member && <MemberAvatar member={member} size="large" />}
          onBack={navigation.goBack}
        />
      }
    >
      {renderBody()}
    </Screen>
  );
}
