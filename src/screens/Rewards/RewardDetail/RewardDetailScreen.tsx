import { isPremiumGroup } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { FallbackScreen } from '../../../components/common/FallbackScreen/FallbackScreen';
import { Screen } from '../../../components/common/Screen/Screen';
import { TargetActions } from '../../../components/reminders/TargetActions/TargetActions';
import { HeroBar } from '../../../components/ui/Hero/HeroBar';
import { useNow } from '../../../hooks/common/useNow';
import { useDocument } from '../../../hooks/data/useDocument';
import { useGroup } from '../../../hooks/groups/useGroup';
import type { RootScreenProps } from '../../../routes/routes';
import { GroupRewardContent } from './GroupRewardContent';
import { IndividualRewardContent } from './IndividualRewardContent';
import { RewardMenu } from './RewardMenu';

export function RewardDetailScreen({
  navigation,
  route,
}: RootScreenProps<'RewardDetail'>): ReactElement {
  const { groupId, rewardId } = route.params;
  const now = useNow();
  const { group, membership, isAdmin, ...groupState } = useGroup(groupId);
  const { document: reward, ...rewardState } = useDocument('rewards', rewardId, groupId);

  if (!reward || !group || !membership) {
    return <FallbackScreen subject="reward" state={reward ? groupState : rewardState} />;
  }

  const headerActions = (
    <>
      <TargetActions
        variant="icons"
        target={{ groupId, targetType: 'rewardExpiry', targetId: rewardId }}
      />
      {isAdmin && <RewardMenu reward={reward} now={now} />}
    </>
  );

  return (
    // A notification can change `rewardId` while this screen is open.
    <Screen key={rewardId} header={<HeroBar onBack={navigation.goBack} actions={headerActions} />}>
      {reward.type === 'group' ? (
        <GroupRewardContent
          reward={reward}
          starBalance={membership.starBalance}
          isPremium={isPremiumGroup(group, now)}
          now={now}
        />
      ) : (
        <IndividualRewardContent reward={reward} membership={membership} now={now} />
      )}
    </Screen>
  );
}
