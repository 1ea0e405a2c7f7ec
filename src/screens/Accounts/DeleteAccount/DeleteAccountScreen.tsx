import { findLeaveGroupError } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DeleteAccountSheet } from '../../../components/accounts/DeleteAccountSheet/DeleteAccountSheet';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { CardList } from '../../../components/ui/CardList/CardList';
import { Notice } from '../../../components/ui/Notice/Notice';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { formatCount } from '../../../format';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import type { RootScreenProps } from '../../../routes/routes';
import { useStyles } from '../../../theme';
import { CreatedGroupCard } from './CreatedGroupCard';
import { buildStyles } from './DeleteAccountScreen.styles';
import { DeletionConsequences } from './DeletionConsequences';

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement {
  const styles = useStyles(buildStyles);
  const offlineReason = useOfflineReason();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { documents: memberships, ...loadState } = useMyMemberships();
  const header = <ScreenHeader title="Delete account" onBack={navigation.goBack} />;

  if (loadState.status !== 'ready') {
    return (
      <Screen header={header}>
        <ScrollableLoadFallback state={loadState} />
      </Screen>
    );
  }

  const blockingMemberships = memberships.filter(findLeaveGroupError);
  const isBlocked = blockingMemberships.length > 0;
  const disabledReason = isBlocked
    ? `Transfer or delete ${formatCount(blockingMemberships.length, 'group')} first`
    : offlineReason;

  return (
    <Screen header={header}>
      <CardList
        data={blockingMemberships}
        renderItem={({ item }) => <CreatedGroupCard key={item.id} groupId={item.groupId} />}
        ListHeaderComponent={
          isBlocked ? (
            <View style={styles.listHeader}>
              <Notice
                tone="warning"
                title="Every group needs a creator"
                text="Before you go, make someone else the creator, or delete the group."
              />
            </View>
          ) : null
        }
        ListFooterComponent={<DeletionConsequences memberships={memberships} />}
      />
      <BottomActionBar hint={disabledReason ?? "Next, you'll confirm it's you"}>
        <Button
          label="Delete account"
          variant="danger"
          disabled={!!disabledReason}
          onPress={() => setIsSheetVisible(true)}
        />
      </BottomActionBar>
      <DeleteAccountSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}
