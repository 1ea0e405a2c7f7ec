import { isPremiumGroup, listRewardTemplates } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { AppText } from '../../../components/ui/AppText/AppText';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { formatStars, joinDetails } from '../../../format';
import { useNow } from '../../../hooks/common/useNow';
import { useQuery } from '../../../hooks/data/useQuery';
import { useTemplateBatch } from '../../../hooks/onboarding/useTemplateBatch';
import { buildCurrentRewardsQuery } from '../../../queries/rewardQueries';
import type { SetupStepProps } from './setupSteps';
import { TemplateBatchBar } from './TemplateBatchBar';
import { TemplateCheckbox } from './TemplateCheckbox';

export function RewardsStep({ group, groupType, onNext }: SetupStepProps): ReactElement {
  const groupId = group.id;
  const currentRewards = useQuery(buildCurrentRewardsQuery(groupId));
  const inputs = listRewardTemplates(isPremiumGroup(group, useNow()))
    .filter(({ categories }) => categories.includes(groupType))
    .map(({ fields }) => ({ groupId, ...fields }));
  const batch = useTemplateBatch('addReward', {
    groupId,
    inputs,
    existingTitles: currentRewards.documents.map(({ title }) => title),
  });

  if (currentRewards.status !== 'ready') {
    return <ScrollableLoadFallback state={currentRewards} />;
  }
  return (
    <>
      <FormScrollView>
        <ListCard>
          {inputs.map(reward => (
            <TemplateCheckbox
              key={reward.title}
              batch={batch}
              template={reward}
              details={joinDetails(
                formatStars(reward.cost),
                reward.type === 'group' && 'everyone chips in',
              )}
            />
          ))}
        </ListCard>
        <AppText variant="caption" tone="secondary" isCentered>
          You can write your own on the Rewards tab.
        </AppText>
      </FormScrollView>
      <TemplateBatchBar groupId={groupId} batch={batch} itemName="reward" onNext={onNext} />
    </>
  );
}
