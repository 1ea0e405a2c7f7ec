import {
  findPinRewardError,
  isPremiumGroup,
  sortRewards,
  type Group,
  type Membership,
} from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Button } from '../../../components/ui/Button/Button';
import { CardList } from '../../../components/ui/CardList/CardList';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useNow } from '../../../hooks/common/useNow';
import { useQuery } from '../../../hooks/data/useQuery';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import { buildCurrentRewardsQuery } from '../../../queries/rewardQueries';
import { ManagedRewardCard } from './ManagedRewardCard';
import { ManagedContributeSheet, ManagedRedeemSheet, type PaymentDraft } from './PaymentSheets';

interface ManagedRewardListProps {
  member: Membership;
  group: Group;
}

export function ManagedRewardList({ member, group }: ManagedRewardListProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const { documents, ...loadState } = useQuery(buildCurrentRewardsQuery(group.id));
  const [draft, setDraft] = useState<PaymentDraft | null>(null);
  const rewards = sortRewards(documents, now)
    .filter(reward => !findPinRewardError(reward, member.userId, now))
    .filter(({ type }) => type === 'individual' || isPremiumGroup(group, now));
  const PaymentSheet = draft?.reward.type === 'group' ? ManagedContributeSheet : ManagedRedeemSheet;
  useHeaderToasts();

  return (
    <>
      <CardList
        data={rewards}
        renderItem={({ item: reward }) => (
          <ManagedRewardCard
            key={reward.id}
            reward={reward}
            member={member}
            onPay={() => setDraft({ reward, member })}
          />
        )}
        ListEmptyComponent={
          <LoadFallback state={loadState}>
            <EmptyState
              emoji="🎁"
              title="No rewards yet"
              text={`Add something for ${member.displayName} to save up for.`}
              actions={
                <Button
                  label="New reward"
                  onPress={() => navigation.navigate('RewardEditor', { groupId: group.id })}
                />
              }
            />
          </LoadFallback>
        }
      />
      {draft && <PaymentSheet {...draft} onClose={() => setDraft(null)} />}
    </>
  );
}
