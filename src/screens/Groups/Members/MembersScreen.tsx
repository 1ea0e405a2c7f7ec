import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { Button } from '../../../components/ui/Button/Button';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { SearchField } from '../../../components/ui/SearchField/SearchField';
import { useIsManaged } from '../../../hooks/common/useIsManaged';
import { useGroup } from '../../../hooks/groups/useGroup';
import type { RootScreenProps } from '../../../routes/routes';
import { MemberList } from './MemberList';

const MIN_SEARCHABLE_MEMBER_COUNT = 10;

export function MembersScreen({ navigation, route }: RootScreenProps<'Members'>): ReactElement {
  const { groupId } = route.params;
  const { group, membership, ...loadState } = useGroup(groupId);
  const isManaged = useIsManaged();
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearchable = (group?.memberIds.length ?? 0) >= MIN_SEARCHABLE_MEMBER_COUNT;

  const actions =
    searchText === null ? (
      <>
        {isSearchable && (
          <IconButton icon={Search} label="Search" onPress={() => setSearchText('')} />
        )}
        {!isManaged && (
          <IconButton
            icon={Settings}
            label="Group settings"
            onPress={() => navigation.navigate('GroupSettings', { groupId })}
          />
        )}
      </>
    ) : (
      <Button variant="text" label="Cancel" onPress={() => setSearchText(null)} />
    );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Members"
          subtitle={group?.name}
          onBack={navigation.goBack}
          actions={actions}
        >
          {searchText !== null && (
            <SearchField
              label="Search members"
              value={searchText}
              onChangeText={setSearchText}
              autoFocus
            />
          )}
        </ScreenHeader>
      }
    >
      {group && membership ? (
        <MemberList key={groupId} group={group} membership={membership} searchText={searchText} />
      ) : (
        <ScrollableLoadFallback state={loadState} />
      )}
    </Screen>
  );
}
