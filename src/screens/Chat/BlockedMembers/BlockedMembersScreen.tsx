import type { ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { CardList } from '../../../components/ui/CardList/CardList';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { ListCardCell } from '../../../components/ui/ListCard/ListCardCell';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useProfile } from '../../../hooks/session/useProfile';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import type { RootScreenProps } from '../../../routes/routes';
import { useStyles } from '../../../theme';
import { BlockedMemberRow } from './BlockedMemberRow';
import { buildStyles } from './BlockedMembersScreen.styles';
import { useBlockedMembers } from './useBlockedMembers';

export function BlockedMembersScreen({
  navigation,
}: RootScreenProps<'BlockedMembers'>): ReactElement {
  const styles = useStyles(buildStyles);
  const offlineReason = useOfflineReason();
  const profile = useProfile();
  const { members, ...membersState } = useBlockedMembers();
  useHeaderToasts();

  return (
    <Screen header={<ScreenHeader title="Blocked members" onBack={navigation.goBack} />}>
      {members.length > 0 ? (
        <CardList
          isJoined
          data={members}
          renderItem={({ item, index }) => (
            <ListCardCell isFirst={index === 0} isLast={index === members.length - 1}>
              <BlockedMemberRow key={item.id} {...item} />
            </ListCardCell>
          )}
          ListHeaderComponent={
            <FieldMessage hint={offlineReason ?? "You don't see their messages in any group."} />
          }
          ListHeaderComponentStyle={styles.header}
        />
      ) : (
        <ScrollableLoadFallback state={profile.status === 'ready' ? membersState : profile}>
          <EmptyState
            emoji="🤝"
            title="Nobody is blocked"
            text="To stop seeing someone's messages, press and hold one of them and choose Block."
          />
        </ScrollableLoadFallback>
      )}
    </Screen>
  );
}
