import type { Membership } from '@tallystar/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OwedRewardsNotice } from '../../../components/rewards/OwedRewardsNotice/OwedRewardsNotice';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { formatCount, formatStars } from '../../../format';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
import { useEntitlement } from '../../../hooks/plans/useEntitlement';
import { useStyles } from '../../../theme';
import { buildStyles } from './DeleteAccountScreen.styles';

/** Shown without an entitlement too, since the store can hold a purchase that never reached us. */
function BillingNotice(): ReactElement {
  const { billing, openUrl } = useServices();
  const { entitlement } = useEntitlement();
  const openLink = useAsyncAction(openUrl);
  const manageAction = entitlement && {
    label: 'Manage subscription',
    onPress: () => openLink.run(billing.getManagementUrl(entitlement.billingStore)),
  };

  return (
    <Notice
      icon={CreditCard}
      title="Store billing continues"
      text="Deleting your account doesn't cancel Premium. If you subscribe, cancel in the store that bills you."
      action={manageAction ?? undefined}
    />
  );
}

export function DeletionConsequences({ memberships }: { memberships: Membership[] }): ReactElement {
  const styles = useStyles(buildStyles);
  const totalBalance = memberships.reduce((total, { starBalance }) => total + starBalance, 0);

  return (
    <View style={styles.consequences}>
      <SectionTitle variant="overline" title="What happens" />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Trash} tone="danger" />}
          title="Erased for good"
          subtitle="Your login, name, messages, photos, reminders and activity."
        />
        {memberships.length > 0 && (
          <ListRow
            leading={<IconTile icon={Users} tone="warning" />}
            title={`You leave ${formatCount(memberships.length, 'group')}`}
            subtitle={totalBalance > 0 ? `You give up ${formatStars(totalBalance)}.` : undefined}
          />
        )}
        <ListRow
          leading={<IconTile icon={Star} tone="neutral" />}
          title="Kept by your groups"
          subtitle="Your task and star history, under “Former member”."
        />
      </ListCard>
      <OwedRewardsNotice groupIds={memberships.map(({ groupId }) => groupId)} />
      <BillingNotice />
    </View>
  );
}
