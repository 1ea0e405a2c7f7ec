import { isEntitlementActive } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { LegalLinks } from '../../../components/accounts/LegalLinks/LegalLinks';
import {
  LoadFallback,
  ScrollableLoadFallback,
} from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Celebration } from '../../../components/ui/Celebration/Celebration';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useNow } from '../../../hooks/common/useNow';
import { useUserId } from '../../../hooks/common/useUserId';
import { useDocument } from '../../../hooks/data/useDocument';
import { useEntitlement } from '../../../hooks/plans/useEntitlement';
import type { RootScreenProps } from '../../../routes/routes';
import { AccountPlanOverview } from './AccountPlanOverview';
import { describeRenewalTerms } from './billingText';
import { GroupPlanOverview } from './GroupPlanOverview';
import { SubscribeBar } from './SubscribeBar';
import { SubscriptionActions } from './SubscriptionActions';
import { usePremiumProduct } from './usePremiumProduct';

export function PlanScreen({ navigation, route }: RootScreenProps<'Plan'>): ReactElement {
  const groupId = route.params.groupId ?? null;
  const now = useNow();
  const userId = useUserId();
  const { document: group, ...groupState } = useDocument('groups', groupId, groupId);
  const { entitlement, ...entitlementState } = useEntitlement();
  const loadState = groupId === null ? entitlementState : groupState;
  const [isCelebrating, setIsCelebrating] = useState(false);

  // Another member's subscription would not upgrade this group.
  const isPlanOwner = groupId === null || group?.creatorId === userId;
  const isSubscribed = entitlement !== null && isEntitlementActive(entitlement, now);
  const canSubscribe = isPlanOwner && entitlementState.status === 'ready' && !isSubscribed;
  const productState = usePremiumProduct(canSubscribe);

  return (
    <Screen
      header={
        <ScreenHeader
          title={groupId === null ? 'Subscription' : 'Plan'}
          subtitle={group?.name}
          onBack={navigation.goBack}
        />
      }
    >
      {loadState.status === 'ready' ? (
        <FormScrollView>
          {group ? (
            <GroupPlanOverview group={group} isCreator={isPlanOwner} now={now} />
          ) : (
            <AccountPlanOverview isSubscribed={isSubscribed} />
          )}
          {isPlanOwner && (
            <LoadFallback state={entitlementState}>
              <SubscriptionActions entitlement={entitlement} now={now} />
            </LoadFallback>
          )}
          {canSubscribe && productState.product && (
            <AppText variant="footnote" tone="secondary" isCentered>
              {describeRenewalTerms(productState.product)}
            </AppText>
          )}
          <LegalLinks />
        </FormScrollView>
      ) : (
        <ScrollableLoadFallback state={loadState} />
      )}
      {canSubscribe && (
        <SubscribeBar productState={productState} onPurchased={() => setIsCelebrating(true)} />
      )}
      {isCelebrating && (
        <Celebration
          emoji="🎉"
          title="Welcome to Premium!"
          message="Everyone in the groups you created has it too."
          onFinish={() => setIsCelebrating(false)}
        />
      )}
    </Screen>
  );
}
