import { isEntitlementActive } from '@tallystar/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { describeRenewal } from '../../../format/formatRenewal';
import { useNow } from '../../../hooks/common/useNow';
import { useEntitlement } from '../../../hooks/plans/useEntitlement';

export function SubscriptionRow({ onPress }: { onPress(): void }): ReactElement {
  const now = useNow();
  const { entitlement, status } = useEntitlement();
  const description =
    entitlement && isEntitlementActive(entitlement, now)
      ? `Premium · ${describeRenewal(entitlement, now)}`
      : 'Free · See what Premium adds';

  return (
    <ListRow
      leading={<IconTile icon={Sparkles} tone="warning" />}
      title="Subscription"
      subtitle={status === 'ready' ? description : 'Plans and billing'}
      hasChevron
      onPress={onPress}
    />
  );
}
