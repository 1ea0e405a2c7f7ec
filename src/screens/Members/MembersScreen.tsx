import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton/IconButton';
import { LoadFallback } from '../../components/LoadFallback/LoadFallback';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useGroup } from '../../hooks/groups/useGroup';
import type { RootScreenProps } from '../../navigation/routes';
import { MemberList } from './MemberList';

export function MembersScreen({ navigation, route }: RootScreenProps<'Members'>): ReactElement {
  const { groupId } = route.params;
  const { group, membership, ...loadState } = useGroup(groupId);
  return (
    <Screen
      header={
        <ScreenHeader
          title="Members"
          subtitle={group?.name}
          onBack={navigation.goBack}
          actions={
            <IconButton
              icon={Settings}
              label="Group settings"
              onPress={() => navigation.navigate('GroupSettings', { groupId })}
            />
          }
        />
      }
    >
      {group && membership ? (
        <MemberList key={groupId} group={group} membership={membership} />
      ) : (
        <LoadFallback state={loadState} hasGutter />
      )}
    </Screen>
  );
}
