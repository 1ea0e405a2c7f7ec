import type { Membership } from '@tallystar/domain';
import Gift from 'lucide-react-native/icons/gift';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';

/** Lets an admin do what a managed member would do on a device of their own. */
export function DelegationLinks({ member }: { member: Membership }): ReactElement {
  const { groupId, userId } = member;
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={ListChecks} />}
        title="Mark another task done"
        hasChevron
        onPress={() => navigation.navigate('ManagedTasks', { groupId, userId })}
      />
      <ListRow
        leading={<IconTile icon={Gift} tone="warning" />}
        title="Spend stars or set a goal"
        hasChevron
        onPress={() => navigation.navigate('ManagedRewards', { groupId, userId })}
      />
    </ListCard>
  );
}
