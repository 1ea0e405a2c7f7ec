import { isPremiumGroup, type Membership } from '@tallystar/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { UnloadedGroupCard } from '../../../components/groups/UnloadedGroupCard/UnloadedGroupCard';
import { AvatarStack } from '../../../components/ui/AvatarStack/AvatarStack';
import { Badge } from '../../../components/ui/Badge/Badge';
import { Card } from '../../../components/ui/Card/Card';
import { CountBadge } from '../../../components/ui/CountBadge/CountBadge';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { StarPill } from '../../../components/ui/StarPill/StarPill';
import { formatCount, formatStars } from '../../../format';
import { formatPagedCount } from '../../../format/formatPagedCount';
import { ROLE_LABELS } from '../../../format/roleLabels';
import { useUnreadCounts } from '../../../hooks/chat/useUnreadCounts';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useStyles } from '../../../theme';
import { buildStyles } from './GroupListItem.styles';
import { UnfinishedDeletionCard } from './UnfinishedDeletionCard';
import { useApprovalCount } from './useApprovalCount';

interface GroupListItemProps {
  membership: Membership;
  now: number;
}

export const GroupListItem = memo(function GroupListItem({
  membership: { groupId, role, starBalance, isManaged },
  now,
}: GroupListItemProps): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const { group, status, retry } = useGroup(groupId);
  const { members, getMember } = useMembers(groupId);
  const approvals = useApprovalCount(groupId);
  const unreadCount = useUnreadCounts(groupId).totalCount;

  if (!group) {
    return <UnloadedGroupCard status={status} retry={retry} />;
  }
  if (group.isDeleting) {
    return <UnfinishedDeletionCard key={groupId} group={group} />;
  }

  const subtitle =
    isPremiumGroup(group, now) && !isManaged ? `${ROLE_LABELS[role]} · Premium` : ROLE_LABELS[role];
  const approvalLabel =
    approvals.count > 0 && `${formatPagedCount(approvals.count, approvals.hasMore)} to approve`;
  const unreadLabel = unreadCount > 0 && formatCount(unreadCount, 'unread message');
  return (
    <Card
      accessibilityLabel={[
        group.name,
        subtitle,
        formatStars(starBalance),
        approvalLabel,
        unreadLabel,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('GroupHome', { groupId })}
    >
      <ListRow
        isCompact
        leading={
          <View>
            <EmojiTile emoji={group.emoji} />
            <CountBadge count={unreadCount} style={styles.unreadBadge} />
          </View>
        }
        title={group.name}
        titleLineCount={2}
        subtitle={subtitle}
        trailing={<StarPill stars={starBalance} />}
      />
      <View style={styles.statusRow}>
        <AvatarStack members={members.map(({ userId }) => getMember(userId))} />
        {approvalLabel && <Badge tone="info" label={approvalLabel} />}
      </View>
    </Card>
  );
});
