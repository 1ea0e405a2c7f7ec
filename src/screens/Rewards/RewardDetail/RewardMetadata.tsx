import type { Reward } from '@tallystar/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { formatDayAndTime, formatNumber } from '../../../format';
import { describeRewardStatus, formatRewardCash } from '../../../format/formatRewards';
import { useEligibleNames } from '../../../hooks/rewards/useEligibleNames';

const REFUND_TERMS = {
  group:
    "Contributions can't be withdrawn. You get all of yours back if this reward expires or is archived before it's funded, or if an admin cancels it afterwards.",
  individual: 'If an admin cancels your redemption, you get back every star you paid.',
};

/** The eligible members, time left, stock, cash amount and refund terms of an available reward. */
export function RewardMetadata({ reward, now }: { reward: Reward; now: number }): ReactElement {
  const { type, expiresAt, stock, cashAmount, currency } = reward;
  const eligibleNames = useEligibleNames(reward);
  return (
    <>
      <SectionTitle variant="overline" title="Good to know" />
      <ListCard>
        {eligibleNames !== null && (
          <ListRow
            leading={<IconTile icon={UserCheck} />}
            title={`For ${eligibleNames}`}
            subtitle="Nobody else can redeem it"
          />
        )}
        {expiresAt !== null && (
          <ListRow
            leading={<IconTile icon={Clock} />}
            title={describeRewardStatus(reward, now)}
            subtitle={formatDayAndTime(expiresAt, now)}
          />
        )}
        {stock !== null && (
          <ListRow
            leading={<IconTile icon={Package} />}
            title={`${formatNumber(stock)} left`}
            subtitle="First come, first served"
          />
        )}
        {cashAmount !== null && (
          <ListRow
            leading={<IconTile icon={Banknote} />}
            title={`${formatRewardCash(cashAmount, currency)} in cash`}
            subtitle="An admin pays it outside the app"
          />
        )}
        <ListRow
          leading={<IconTile icon={Undo2} />}
          title="Refunds"
          subtitle={REFUND_TERMS[type]}
        />
      </ListCard>
    </>
  );
}
