import {
  findLeaveGroupError,
  hasRole,
  isPremiumGroup,
  type Group,
  type Membership,
} from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardList } from '../../components/CardList/CardList';
import { LeaveGroupRow } from '../../components/LeaveGroupRow/LeaveGroupRow';
import { ListCard } from '../../components/ListCard/ListCard';
import { ListCardCell } from '../../components/ListCard/ListCardCell';
import { LoadFallback } from '../../components/LoadFallback/LoadFallback';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { formatCount } from '../../format';
import { useMembers } from '../../hooks/groups/useMembers';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../theme';
import { InviteCard } from './InviteCard';
import { Leaderboard } from './Leaderboard';
import { buildStyles } from './MemberList.styles';
import { MemberListItem } from './MemberListItem';
import { MemberMenu } from './MemberMenu';

interface MemberListProps {
  group: Group;
  /** The user's own. */
  membership: Membership;
}

export function MemberList({ group, membership }: MemberListProps): ReactElement {
  const styles = useStyles(buildStyles);
  const now = useNow();
  const { members, ...loadState } = useMembers(group.id);
  const [managedMember, setManagedMember] = useState<Membership | null>(null);

  if (loadState.status !== 'ready') {
    return <LoadFallback state={loadState} hasGutter />;
  }
  return (
    <>
      <CardList
        isJoined
        data={members}
        renderItem={({ item, index }) => (
          <ListCardCell isFirst={index === 0} isLast={index === members.length - 1}>
            <MemberListItem member={item} myMembership={membership} onManage={setManagedMember} />
          </ListCardCell>
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {hasRole(membership, 'admin') && <InviteCard group={group} now={now} />}
            <SectionTitle title="Leaderboard" />
            <Leaderboard groupId={group.id} now={now} />
            <SectionTitle title={formatCount(members.length, 'member')} />
          </View>
        }
        ListFooterComponent={
          findLeaveGroupError(membership) ? null : (
            <ListCard style={styles.listFooter}>
              <LeaveGroupRow group={group} membership={membership} />
            </ListCard>
          )
        }
      />
      <MemberMenu
        member={managedMember}
        isPremium={isPremiumGroup(group, now)}
        onClose={() => setManagedMember(null)}
      />
    </>
  );
}
