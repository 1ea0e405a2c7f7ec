import type { Redemption } from '@tallystar/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatCalendarDate, formatNumber, formatTimeAgo, joinDetails } from '../../../format';
import { formatRewardCash } from '../../../format/formatRewards';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import type { MembersState } from '../../../hooks/groups/useMembers';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useStyles } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { AvatarStack } from '../../ui/AvatarStack/AvatarStack';
import { Badge } from '../../ui/Badge/Badge';
import { Card } from '../../ui/Card/Card';
import { EmojiTile } from '../../ui/EmojiTile/EmojiTile';
import { ListRow } from '../../ui/ListRow/ListRow';
import { StarPill } from '../../ui/StarPill/StarPill';
import { buildStyles } from './RedemptionCard.styles';

interface RedemptionCardProps {
  redemption: Redemption;
  getMember: MembersState['getMember'];
  now: number;
  /** Shows this member's share of a group reward in place of its whole cost. */
  payerId?: string;
  /** False in a list whose redemptions all have the same state. */
  hasStateBadge?: boolean;
  /** Controls at the end of the row of badges. */
  iconActions?: ReactNode;
  footer?: ReactNode;
}

const STATE_BADGES: Record<Redemption['state'], ComponentProps<typeof Badge>> = {
  redeemed: { label: 'Waiting', tone: 'info', icon: Hourglass },
  fulfilled: { label: 'Fulfilled', tone: 'success', icon: CircleCheck },
  cancelled: { label: 'Cancelled and refunded', tone: 'neutral', icon: Undo2 },
};

/** A redemption with its state, cash amount and note. It opens its reward. */
export const RedemptionCard = memo(function RedemptionCard({
  redemption,
  getMember,
  now,
  payerId,
  hasStateBadge = true,
  iconActions,
  footer,
}: RedemptionCardProps): ReactElement {
  const styles = useStyles(buildStyles);
  const isNarrow = useIsNarrowWindow();
  const navigation = useAppNavigation();
  const { groupId, rewardId, userId, state, cashAmount, note, settledAt, settledBy } = redemption;
  const recipient = userId === null ? 'Everyone' : getMember(userId).label;
  const paidStars = redemption.shares.find(share => share.userId === payerId)?.stars;
  const isShare = userId === null && paidStars !== undefined;
  const payer = isShare ? `Your share of ${formatNumber(redemption.stars)}` : recipient;
  const starPill = <StarPill stars={paidStars ?? redemption.stars} />;

  const details = (
    <>
      <View style={styles.details}>
        <View style={styles.badges}>
          {isNarrow ? starPill : <AvatarStack members={redemption.payerIds.map(getMember)} />}
          {cashAmount !== null && (
            <Badge icon={Banknote} label={formatRewardCash(cashAmount, redemption.currency)} />
          )}
          {hasStateBadge && <Badge {...STATE_BADGES[state]} />}
          {settledAt !== null && settledBy !== null && (
            <AppText variant="caption" tone="secondary">
              {joinDetails(`by ${getMember(settledBy).name}`, formatCalendarDate(settledAt, now))}
            </AppText>
          )}
        </View>
        {iconActions}
      </View>
      {note !== null && (
        <View style={styles.note}>
          <AppText>{`“${note}”`}</AppText>
        </View>
      )}
      {footer}
    </>
  );

  return (
    <Card
      footer={details}
      onPress={() => navigation.navigate('RewardDetail', { groupId, rewardId })}
    >
      <ListRow
        isCompact
        leading={<EmojiTile emoji={redemption.emoji} isDimmed={state === 'cancelled'} />}
        title={redemption.title}
        titleLineCount={3}
        subtitle={joinDetails(payer, formatTimeAgo(redemption.redeemedAt, now))}
        trailing={!isNarrow && starPill}
      />
    </Card>
  );
});
