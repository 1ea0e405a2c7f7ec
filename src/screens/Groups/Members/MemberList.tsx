import {
  findLeaveGroupError,
  findManagedRestrictionError,
  getDay,
  hasRole,
  isAbsent,
  searchItems,
  type Group,
  type Membership,
} from '@tallystar/domain';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { AbsenceRow } from '../../../components/absences/AbsenceRow/AbsenceRow';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { LeaveGroupRow } from '../../../components/groups/LeaveGroupRow/LeaveGroupRow';
import { MemberMenu } from '../../../components/groups/MemberSheets/MemberMenu';
import { sortMembers } from '../../../components/groups/MemberSheets/sortMembers';
import { InviteCard } from '../../../components/links/InviteCard/InviteCard';
import { useAddManagedMemberFlow } from '../../../components/managedMembers/AddManagedMemberSheet/useAddManagedMemberFlow';
import { AppText } from '../../../components/ui/AppText/AppText';
import { CardList } from '../../../components/ui/CardList/CardList';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListCardCell } from '../../../components/ui/ListCard/ListCardCell';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { formatCount } from '../../../format';
import { useNow } from '../../../hooks/common/useNow';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import { useStyles } from '../../../theme';
import { buildStyles } from './MemberList.styles';
import { MemberListItem } from './MemberListItem';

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
  const isNarrow = useIsNarrowWindow();
  const { members, ...loadState } = useMembers(group.id);
  const [menuMembershipId, setMenuMembershipId] = useState<string | null>(null);
  const { openAddSheet, addSheet } = useAddManagedMemberFlow(group.id);
  useHeaderToasts();

  if (loadState.status !== 'ready') {
    return <ScrollableLoadFallback state={loadState} />;
  }

  const today = getDay(now, group.timeZone);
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
            <MemberListItem
              member={item}
              myMembership={membership}
              isAbsent={isAbsent(group, item.userId, today)}
              onManage={setMenuMembershipId}
            />
          </ListCardCell>
        )}
        ListHeaderComponent={
          isSearching ? (
            <View style={styles.searchSpacer} />
          ) : (
            <View style={styles.listHeader}>
              {hasRole(membership, 'admin') && <InviteCard group={group} now={now} />}
              {hasRole(membership, 'admin') && (
                <ListCard>
                  <ListRow
                    leading={<IconTile icon={UserRoundPlus} />}
                    title="Add a child"
                    subtitle="No email needed"
                    hasChevron
                    onPress={openAddSheet}
                  />
                  <AbsenceRow group={group} member={null} />
                </ListCard>
              )}
              <SectionTitle
                title={formatCount(members.length, 'member')}
                trailing={
                  !isNarrow && (
                    <AppText variant="caption" tone="secondary">
                      Stars to spend
                    </AppText>
                  )
                }
              />
            </View>
          )
        }
        ListEmptyComponent={<EmptyState emoji="🔍" title="Nobody by that name" />}
        ListFooterComponent={
          isSearching ||
          findLeaveGroupError(membership) ||
          findManagedRestrictionError(membership) ? null : (
            <ListCard style={styles.listFooter}>
              <LeaveGroupRow group={group} membership={membership} />
            </ListCard>
          )
        }
      />
      <MemberMenu
        members={members}
        membershipId={menuMembershipId}
        onClose={() => setMenuMembershipId(null)}
      />
      {addSheet}
    </>
  );
}
