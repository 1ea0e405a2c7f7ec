import type { ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { PagingIndicator } from '../../../components/common/PagingIndicator/PagingIndicator';
import { Screen } from '../../../components/common/Screen/Screen';
import { RedemptionCard } from '../../../components/rewards/RedemptionCard/RedemptionCard';
import { Button } from '../../../components/ui/Button/Button';
import { CardList } from '../../../components/ui/CardList/CardList';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useNow } from '../../../hooks/common/useNow';
import { useUserId } from '../../../hooks/common/useUserId';
import { usePagedQuery } from '../../../hooks/data/usePagedQuery';
import { useMembers } from '../../../hooks/groups/useMembers';
import { buildMemberRedemptionsQuery } from '../../../queries/rewardQueries';
import type { RootScreenProps } from '../../../routes/routes';

export function MyRedemptionsScreen({
  navigation,
  route,
}: RootScreenProps<'MyRedemptions'>): ReactElement {
  const { groupId } = route.params;
  const now = useNow();
  const userId = useUserId();
  const { getMember } = useMembers(groupId);
  const redemptions = usePagedQuery(buildMemberRedemptionsQuery(groupId, userId));

  return (
    <Screen header={<ScreenHeader title="My redemptions" onBack={navigation.goBack} />}>
      {redemptions.documents.length > 0 ? (
        <CardList
          data={redemptions.documents}
          renderItem={({ item }) => (
            <RedemptionCard redemption={item} payerId={userId} getMember={getMember} now={now} />
          )}
          ListFooterComponent={<PagingIndicator paging={redemptions} />}
          onEndReached={redemptions.loadMore}
        />
      ) : (
        <ScrollableLoadFallback state={redemptions}>
          <EmptyState
            emoji="🎟️"
            title="Nothing redeemed yet"
            text="Rewards that you redeem or help to fund show up here."
            actions={
              <Button
                label="See rewards"
                onPress={() => navigation.popTo('GroupHome', { groupId, screen: 'Rewards' })}
              />
            }
          />
        </ScrollableLoadFallback>
      )}
    </Screen>
  );
}
