import { isAbsent, type Group, type Membership } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { MemberTaskRow } from '../../../components/enrollments/MemberTaskRow/MemberTaskRow';
import { GoalCard } from '../../../components/rewards/GoalCard/GoalCard';
import { CardList } from '../../../components/ui/CardList/CardList';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListCardCell } from '../../../components/ui/ListCard/ListCardCell';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { useNow } from '../../../hooks/common/useNow';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import { useStyles } from '../../../theme';
import { AdjustBalanceButton } from './AdjustBalanceButton';
import { DelegationLinks } from './DelegationLinks';
import { buildStyles } from './MemberDetail.styles';
import { MemberHero } from './MemberHero';
import { MemberLinks } from './MemberLinks';
import { useMemberDay } from './useMemberDay';

interface MemberOverviewProps {
  group: Group;
  member: Membership;
  today: string;
  /** Whether the user is, not `member`. */
  isAdmin: boolean;
  /** Whether the user may act for `member`, who is a child. */
  isDelegate: boolean;
}

export function MemberOverview({
  group,
  member,
  today,
  isAdmin,
  isDelegate,
}: MemberOverviewProps): ReactElement {
  useHeaderToasts();
  const { groupId, userId } = member;
  const styles = useStyles(buildStyles);
  const now = useNow();
  const { tasks, ...loadState } = useMemberDay(groupId, userId, today);
  const emptyDay = isAbsent(group, userId, today)
    ? { emoji: '🧳', title: 'Away today' }
    : { emoji: '🌤️', title: 'Nothing due today' };

  return (
    <CardList
      isJoined
      data={tasks}
      renderItem={({ item, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === tasks.length - 1}>
          <MemberTaskRow groupId={groupId} taskId={item.id} userId={userId} now={now} />
        </ListCardCell>
      )}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <MemberHero group={group} member={member} today={today} />
          {isAdmin && <AdjustBalanceButton group={group} member={member} />}
          <SectionTitle variant="overline" title="Today" />
        </View>
      }
      ListEmptyComponent={
        <LoadFallback state={loadState}>
          <ListCard>
            <ListRow
              leading={<EmojiTile emoji={emptyDay.emoji} size="small" />}
              title={emptyDay.title}
            />
          </ListCard>
        </LoadFallback>
      }
      ListFooterComponent={
        <View style={styles.listFooter}>
          <GoalCard membership={member} />
          {isDelegate && <DelegationLinks member={member} />}
          <MemberLinks group={group} member={member} isDelegate={isDelegate} />
        </View>
      }
    />
  );
}
