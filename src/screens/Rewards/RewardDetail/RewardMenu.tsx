import { findArchiveRewardError, findEditRewardError, type Reward } from '@tallystar/domain';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../../components/ui/ActionSheet/ActionSheet';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { describeError } from '../../../errors/errorMessages';
import { useStarCommand } from '../../../hooks/actions/useStarCommand';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { ArchiveRewardSheet } from './ArchiveRewardSheet';

/** An admin's actions on a reward. */
export function RewardMenu({ reward, now }: { reward: Reward; now: number }): ReactElement {
  const { id: rewardId, groupId, title } = reward;
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'archive' | null>(null);
  const { disabledReason } = useStarCommand('archiveReward', { subjectId: rewardId, title });
  const editError = findEditRewardError(reward, {}, now);
  const archiveError = findArchiveRewardError(reward);
  const archiveDisabledReason = archiveError ? describeError(archiveError) : disabledReason;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton icon={Ellipsis} label="Reward options" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={title}
        onClose={closeSheet}
        actions={[
          {
            label: 'Edit',
            icon: Pencil,
            disabledReason: editError ? describeError(editError) : undefined,
            onPress: () => navigation.navigate('RewardEditor', { groupId, rewardId }),
          },
          {
            label: 'Duplicate',
            icon: Copy,
            onPress: () =>
              navigation.navigate('RewardEditor', { groupId, sourceRewardId: rewardId }),
          },
          {
            label: 'Archive',
            icon: Archive,
            isDestructive: true,
            disabledReason:
              archiveError?.code === 'REWARD_FUNDED'
                ? 'First fulfill or cancel it in Fulfillment.'
                : archiveDisabledReason,
            onPress: () => setOpenSheet('archive'),
          },
        ]}
      />
      {openSheet === 'archive' && <ArchiveRewardSheet reward={reward} onClose={closeSheet} />}
    </>
  );
}
