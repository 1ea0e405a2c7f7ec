import {
  findLeaveGroupError,
  hasRole,
  searchItems,
  type Group,
  type Membership,
} from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { LeaveGroupRow } from '../../../components/groups/LeaveGroupRow/LeaveGroupRow';
import { sortMembers } from '../../../components/groups/MemberSheets/sortMembers';
import { CardList } from '../../../components/ui/CardList/CardList';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListCardCell } from '../../../components/ui/ListCard/ListCardCell';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { formatCount } from '../../../format';
import { useNow } from '../../../hooks/common/useNow';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useStyles } from '../../../theme';
import { InviteCard } from './InviteCard';
import { Leaderboard } from './Leaderboard';
import { buildStyles } from './MemberList.styles';
import { MemberListItem } from './MemberListItem';
import { MemberMenu } from './MemberMenu';

interface MemberListProps {
  group: Group;
  /** The user's own. */
  membership: Membership;
  /** Null while the search is closed. */
  searchText: string | null;
}

export function MemberList({ group, membership, searchText }: MemberListProps): ReactElement {
  const styles = useStyles(buildStyles);
  const now = useNow();
  const { members, ...loadState } = useMembers(group.id);
  const [managedId, setManagedId] = useState<string | null>(null);

  if (loadState.status !== 'ready') {
    return <ScrollableLoadFallback state={loadState} />;
  }

  const isSearching = searchText !== null;
  const rows = searchItems(sortMembers(members), searchText ?? '', member => member.displayName);
  return (
    <>
      <CardList
        // The key resets the scroll position when the search opens or closes.
        key={String(isSearching)}
        isJoined
        data={rows}
        onScrollBeginDrag={Keyboard.dismiss}
        renderItem={({ item, index }) => (
          <ListCardCell isFirst={index === 0} isLast={index === rows.length - 1}>
            <MemberListItem member={item} myMembership={membership} onManage={setManagedId} />
          </ListCardCell>
        )}
        ListHeaderComponent={
          isSearching ? (
            <View style={styles.searchSpacer} />
          ) : (
            <View style={styles.listHeader}>
              {hasRole(membership, 'admin') && <InviteCard group={group} now={now} />}
              <SectionTitle title="Leaderboard" />
              <Leaderboard groupId={group.id} now={now} />
              <SectionTitle title={formatCount(members.length, 'member')} />
            </View>
          )
        }
        ListEmptyComponent={<EmptyState emoji="🔍" title="Nobody by that name" />}
        ListFooterComponent={
          isSearching || findLeaveGroupError(membership) ? null : (
            <ListCard style={styles.listFooter}>
              <LeaveGroupRow group={group} membership={membership} />
            </ListCard>
          )
        }
      />
      <MemberMenu members={members} membershipId={managedId} onClose={() => setManagedId(null)} />
    </>
  );
}
