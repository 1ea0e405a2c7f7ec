import { findDelegationError, type Group, type Membership } from '@tallystar/domain';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMembers } from '../../../hooks/groups/useMembers';
import { ScrollableLoadFallback } from '../../common/LoadFallback/LoadFallback';
import { MemberAvatar } from '../../common/MemberAvatar/MemberAvatar';
import { Screen } from '../../common/Screen/Screen';
import { Button } from '../../ui/Button/Button';
import { EmptyState } from '../../ui/EmptyState/EmptyState';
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
      {group && membership && member && !findDelegationError(membership, member) ? (
        renderContent(member, group)
      ) : (
        <ScrollableLoadFallback state={member ? groupState : membersState}>
          <EmptyState
            {...(member
              ? { emoji: '🔑', title: 'For admins only' }
              : { emoji: '👋', title: "They're no longer in this group" })}
            actions={<Button label="Go back" variant="tint" onPress={navigation.goBack} />}
          />
        </ScrollableLoadFallback>
      )}
    </Screen>
  );
}
