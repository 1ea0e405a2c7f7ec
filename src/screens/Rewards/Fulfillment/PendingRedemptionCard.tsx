import type { Redemption } from '@tallystar/domain';
import { memo, type ReactElement } from 'react';
import { TargetActions } from '../../../components/reminders/TargetActions/TargetActions';
import { RedemptionCard } from '../../../components/rewards/RedemptionCard/RedemptionCard';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { useStarCommand } from '../../../hooks/actions/useStarCommand';
import type { MembersState } from '../../../hooks/groups/useMembers';

export interface SettlementSelection {
  redemption: Redemption;
  /** The open sheet, or null once it is closed. */
  action: 'fulfill' | 'cancel' | null;
}

export interface PendingRedemptionCardProps {
  redemption: Redemption;
  getMember: MembersState['getMember'];
  now: number;
  onSelect(selection: SettlementSelection): void;
}

export const PendingRedemptionCard = memo(function PendingRedemptionCard({
  onSelect,
  ...cardProps
}: PendingRedemptionCardProps): ReactElement {
  const { redemption } = cardProps;
  const { id, groupId, title } = redemption;
  // An unconfirmed cancellation also blocks fulfillment, since the stars may be refunded already.
  const { disabledReason } = useStarCommand('cancelRedemption', { subjectId: id, title });
  return (
    <RedemptionCard
      {...cardProps}
      hasStateBadge={false}
      iconActions={
        <TargetActions
          variant="icons"
          iconVariant="subtle"
          target={{ groupId, targetType: 'fulfillment', targetId: id }}
        />
      }
      footer={
        <>
          <ButtonRow isLastWide>
            <Button
              size="small"
              variant="dangerOutline"
              label="Cancel and refund"
              disabled={!!disabledReason}
              onPress={() => onSelect({ redemption, action: 'cancel' })}
            />
            <Button
              size="small"
              label="Mark fulfilled"
              disabled={!!disabledReason}
              onPress={() => onSelect({ redemption, action: 'fulfill' })}
            />
          </ButtonRow>
          <FieldMessage hint={disabledReason} />
        </>
      }
    />
  );
});
