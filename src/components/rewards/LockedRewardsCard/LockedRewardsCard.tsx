import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useIsManaged } from '../../../hooks/common/useIsManaged';
import { useCreatorName } from '../../../hooks/groups/useCreatorName';
import { useGroup } from '../../../hooks/groups/useGroup';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { Card } from '../../ui/Card/Card';
import { IconTile } from '../../ui/IconTile/IconTile';
import { ListRow } from '../../ui/ListRow/ListRow';
import { Notice } from '../../ui/Notice/Notice';

interface LockedRewardsCardProps {
  groupId: string;
  /** Whether the group has group rewards from an earlier subscription. */
  hasLapsed?: boolean;
}

/** Tells a free group what group rewards are, or what a lapse has paused, and who can unlock them. */
export function LockedRewardsCard({
  groupId,
  hasLapsed = false,
}: LockedRewardsCardProps): ReactElement {
  const navigation = useAppNavigation();
  const creatorName = useCreatorName(groupId);
  const { isCreator } = useGroup(groupId);
  const isManaged = useIsManaged();
  if (isManaged) {
    return (
      <Notice
        tone="warning"
        icon={Pause}
        title="Group rewards are paused"
        text="The stars you chipped in are safe."
      />
    );
  }
  return (
    <Card
      footer={
        isCreator && (
          <Button
            variant="tint"
            size="small"
            label="See Premium"
            onPress={() => navigation.navigate('Plan', { groupId })}
          />
        )
      }
    >
      <ListRow
        isCompact
        leading={<IconTile icon={hasLapsed ? Pause : Lock} tone="warning" />}
        title={hasLapsed ? 'Group rewards are paused' : 'Group rewards'}
        subtitle={`${isCreator ? 'You' : creatorName} can unlock them for everyone with Premium.`}
      />
      <AppText tone="secondary">
        {hasLapsed
          ? 'Until then nobody can chip in or add one. Contributed stars are safe, and refunds and fulfillment carry on.'
          : 'Pool your stars for something big, like a day out or a pizza night.'}
      </AppText>
    </Card>
  );
}
