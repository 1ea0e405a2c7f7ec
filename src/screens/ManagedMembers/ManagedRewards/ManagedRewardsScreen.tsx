import type { ReactElement } from 'react';
import { ManagedMemberScreen } from '../../../components/managedMembers/ManagedMemberScreen/ManagedMemberScreen';
import { formatStars } from '../../../format';
import { truncateText } from '../../../format/truncateText';
import type { RootScreenProps } from '../../../routes/routes';
import { ManagedRewardList } from './ManagedRewardList';

/** A longer name would push the balance out of a small phone's header. */
const MAX_NAME_LENGTH = 20;

export function ManagedRewardsScreen({ route }: RootScreenProps<'ManagedRewards'>): ReactElement {
  return (
    <ManagedMemberScreen
      {...route.params}
      title="Rewards"
      formatSubtitle={({ displayName, starBalance }) =>
        `${truncateText(displayName, MAX_NAME_LENGTH)} has ${formatStars(starBalance)}`
      }
      renderContent={(member, group) => <ManagedRewardList member={member} group={group} />}
    />
  );
}
