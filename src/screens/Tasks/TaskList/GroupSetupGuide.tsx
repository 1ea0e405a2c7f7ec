import { isPremiumGroup, listRewardTemplates, TASK_TEMPLATE_CATALOG } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useGroup } from '../../../hooks/groups/useGroup';
import { SetupChecklist } from './SetupChecklist';
import { TemplateBatchSheet } from './TemplateBatchSheet';
import type { SetupProgress } from './useGroupSetup';

interface GroupSetupGuideProps {
  groupId: string;
  progress: SetupProgress | null;
  now: number;
}

/** The sheets outlive the checklist, which can complete with the first template of a batch. */
export function GroupSetupGuide({ groupId, progress, now }: GroupSetupGuideProps): ReactElement {
  const navigation = useAppNavigation();
  const { group } = useGroup(groupId);
  const [isTaskSheetVisible, setIsTaskSheetVisible] = useState(false);
  const [isRewardSheetVisible, setIsRewardSheetVisible] = useState(false);

  return (
    <>
      {progress && (
        <SetupChecklist
          progress={progress}
          onAddTasks={() => setIsTaskSheetVisible(true)}
          onAddReward={() => setIsRewardSheetVisible(true)}
          onInvite={() => navigation.navigate('Members', { groupId })}
        />
      )}
      {group && isTaskSheetVisible && (
        <TemplateBatchSheet
          group={group}
          subject="task"
          templates={TASK_TEMPLATE_CATALOG}
          onOpenEditor={() => navigation.navigate('TaskEditor', { groupId })}
          onClose={() => setIsTaskSheetVisible(false)}
        />
      )}
      {group && isRewardSheetVisible && (
        <TemplateBatchSheet
          group={group}
          subject="reward"
          templates={listRewardTemplates(isPremiumGroup(group, now))}
          onOpenEditor={() => navigation.navigate('RewardEditor', { groupId })}
          onClose={() => setIsRewardSheetVisible(false)}
        />
      )}
    </>
  );
}
