import type { ReactElement } from 'react';
import { MemberAvatar } from '../../../components/common/MemberAvatar/MemberAvatar';
import { NotificationOffer } from '../../../components/onboarding/NotificationOffer/NotificationOffer';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { formatCount, joinDetails } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildCurrentRewardsQuery } from '../../../queries/rewardQueries';
import { buildActiveSeriesQuery } from '../../../queries/seriesQueries';
import type { SetupStepProps } from './setupSteps';

export function SummaryStep({ group, groupType, members, onNext }: SetupStepProps): ReactElement {
  const navigation = useAppNavigation();
  const seriesCount = useQuery(buildActiveSeriesQuery(group.id)).documents.length;
  const rewardCount = useQuery(buildCurrentRewardsQuery(group.id)).documents.length;
  const managedMembers = members.filter(({ isManaged }) => isManaged);

  return (
    <>
      <FormScrollView>
        <Card>
          <ListRow
            isCompact
            leading={<EmojiTile emoji={group.emoji} size="large" />}
            title={group.name}
            subtitle={joinDetails(
              formatCount(members.length, 'member'),
              seriesCount > 0 && formatCount(seriesCount, 'routine'),
              rewardCount > 0 && formatCount(rewardCount, 'reward'),
            )}
          />
        </Card>
        {managedMembers.length > 0 && (
          <ListCard>
            {managedMembers.map(member => (
              <ListRow
                key={member.id}
                leading={<MemberAvatar member={member} size="large" />}
                title={`Sign ${member.displayName} in`}
                subtitle="On this device or another"
                hasChevron
                onPress={() =>
                  navigation.navigate('ManagedDevices', {
                    groupId: group.id,
                    userId: member.userId,
                  })
                }
              />
            ))}
          </ListCard>
        )}
        {seriesCount > 0 && (
          <NotificationOffer
            title="Want to be notified?"
            reason={
              groupType === 'flatShare'
                ? 'Tallystar can remind you when it’s your turn.'
                : 'Tallystar can tell you when work waits for your approval.'
            }
          />
        )}
      </FormScrollView>
      <BottomActionBar>
        <Button label="Open group" onPress={onNext} />
      </BottomActionBar>
    </>
  );
}
