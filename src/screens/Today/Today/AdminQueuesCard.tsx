import type { AgendaGroup } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactElement } from 'react';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { formatCount, joinDetails } from '../../../format';
import { formatGroupLabel } from '../../../format/formatAgenda';
import { formatPagedCount } from '../../../format/formatPagedCount';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useAdminQueues, type AdminQueue } from './useAdminQueues';

interface AdminQueuesCardProps {
  groups: AgendaGroup[];
  /** While true, the card keeps its rows. */
  isLayoutLocked: boolean;
}

const ICON_TILES = {
  Approvals: <IconTile icon={BadgeCheck} tone="info" />,
  Fulfillment: <IconTile icon={Gift} tone="warning" />,
};

function describeQueue({ routeName, itemCount, hasMore }: AdminQueue): string {
  return routeName === 'Approvals'
    ? `${formatPagedCount(itemCount, hasMore)} to approve`
    : `${formatCount(itemCount, 'reward')} to hand out`;
}

export function AdminQueuesCard({
  groups,
  isLayoutLocked,
}: AdminQueuesCardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const queues = useAdminQueues(groups);
  const [displayedQueues, setDisplayedQueues] = useState(queues);
  if (!isLayoutLocked && !isDeepEqual(displayedQueues, queues)) {
    setDisplayedQueues(queues);
  }
  if (displayedQueues.length === 0) {
    return null;
  }

  return (
    <ListCard>
      {displayedQueues.map(queue => (
        <ListRow
          key={`${queue.groupId}_${queue.routeName}`}
          hasChevron
          leading={ICON_TILES[queue.routeName]}
          title={describeQueue(queue)}
          subtitle={joinDetails(formatGroupLabel(groups, queue.groupId), 'waiting for you')}
          onPress={() => navigation.navigate(queue.routeName, { groupId: queue.groupId })}
        />
      ))}
    </ListCard>
  );
}
