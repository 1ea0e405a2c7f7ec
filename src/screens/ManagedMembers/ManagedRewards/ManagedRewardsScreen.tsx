import type { ReactElement } from 'react';
import { ManagedMemberScreen } from '../../../components/managedMembers/ManagedMemberScreen/ManagedMemberScreen';
import { formatStars } from '../../../format';
import type { RootScreenProps } from '../../../routes/routes';
import { ManagedRewardList } from './ManagedRewardList';

export function ManagedRewardsScreen({ route }: RootScreenProps<'ManagedRewards'>): ReactElement {
  return (
    <ManagedMemberScreen
      {...route.params}
      title="Rewards"
      formatSubtitle={({ displayName, starBalance }) =>
        `${displayName} has ${formatStars(starBalance)}`
      }
      renderContent={(member, group) => <ManagedRewardList member={member} group={group} />}
    />
  );
}
