import type { LedgerEntry, Redemption } from '@tallystar/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { formatNumber, formatSignedNumber, formatStars } from '../../../format';
import { REFUND_CAUSE_LABELS } from '../../../format/formatRewards';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import type { MembersState } from '../../../hooks/groups/useMembers';
import { useStyles } from '../../../theme';
import { buildStyles } from './StarHistory.styles';

interface LedgerRowProps {
  entry: LedgerEntry;
  /** Known only for the member's recent redemptions. */
  redemptionState: Redemption['state'] | undefined;
  getMember: MembersState['getMember'];
}

function describeEntry({ entry, redemptionState, getMember }: LedgerRowProps): string {
  const { reason, userId, actorId, refundCause } = entry;
  switch (reason) {
    case 'approval':
      return actorId === null ? 'Approved' : `Approved by ${getMember(actorId).name}`;
    case 'contribution':
      return `${getMember(userId).label} chipped in`;
    case 'redeem':
      return redemptionState
        ? `Redeemed · ${redemptionState === 'redeemed' ? 'waiting' : redemptionState}`
        : 'Redeemed';
    case 'refund':
      return refundCause ? `Refunded: ${REFUND_CAUSE_LABELS[refundCause]}` : 'Refunded';
  }
}

export const LedgerRow = memo(function LedgerRow(props: LedgerRowProps): ReactElement {
  const { groupId, subjectType, subjectId, title, emoji, delta, balanceAfter } = props.entry;
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const description = describeEntry(props);

  function openSubject(): void {
    if (subjectType === 'task') {
      navigation.navigate('TaskDetail', { groupId, taskId: subjectId });
    } else {
      navigation.navigate('RewardDetail', { groupId, rewardId: subjectId });
    }
  }

  return (
    <ListRow
      accessibilityLabel={`${title}, ${description}, ${formatSignedNumber(delta)}, balance ${formatStars(balanceAfter)}`}
      leading={<EmojiTile emoji={emoji} size="small" />}
      title={title}
      titleLineCount={2}
      subtitle={description}
      onPress={openSubject}
      trailing={
        <View style={styles.amounts}>
          <AppText variant="subheading" tone={delta > 0 ? 'primary' : 'default'}>
            {formatSignedNumber(delta)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {formatNumber(balanceAfter)}
          </AppText>
        </View>
      }
    />
  );
});
