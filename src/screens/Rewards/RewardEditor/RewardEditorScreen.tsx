import type { ReactElement } from 'react';
import { FallbackScreen } from '../../../components/common/FallbackScreen/FallbackScreen';
import { useNow } from '../../../hooks/common/useNow';
import { useDocument } from '../../../hooks/data/useDocument';
import { useGroup } from '../../../hooks/groups/useGroup';
import type { RootScreenProps } from '../../../routes/routes';
import { RewardForm } from './RewardForm';
import { buildBlankFields, buildDuplicateFields } from './rewardFormValues';

export function RewardEditorScreen({ route }: RootScreenProps<'RewardEditor'>): ReactElement {
  const { groupId, rewardId, sourceRewardId, type = 'individual' } = route.params;
  const now = useNow();
  const { group, ...groupState } = useGroup(groupId);
  const storedRewardId = rewardId ?? sourceRewardId ?? null;
  const { document: reward, ...rewardState } = useDocument('rewards', storedRewardId, groupId);

  if (!group || (storedRewardId !== null && !reward)) {
    return <FallbackScreen subject="reward" state={group ? rewardState : groupState} />;
  }
  if (reward && rewardId) {
    return <RewardForm group={group} reward={reward} initialFields={reward} now={now} />;
  }
  const initialFields = reward ? buildDuplicateFields(reward, group, now) : buildBlankFields(type);
  return <RewardForm group={group} reward={null} initialFields={initialFields} now={now} />;
}
