import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { formatCount } from '../../../format';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { selectUnsentEntryCount } from '../../../redux/outbox/outboxSelectors';
import { IconTile } from '../../ui/IconTile/IconTile';
import { ListRow } from '../../ui/ListRow/ListRow';

/** A settings row that opens the Outbox screen. */
export function OutboxRow(): ReactElement {
  const navigation = useAppNavigation();
  const unsentCount = useAppSelector(selectUnsentEntryCount);
  return (
    <ListRow
      leading={<IconTile icon={Send} tone="neutral" />}
      title="Outbox"
      subtitle={unsentCount > 0 ? `${formatCount(unsentCount, 'change')} waiting` : undefined}
      hasChevron
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
