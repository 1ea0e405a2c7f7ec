import { getPlanLimits, isPremiumGroup } from '@tallystar/domain';
import Crown from 'lucide-react-native/icons/crown';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { LeaveGroupRow } from '../../../components/groups/LeaveGroupRow/LeaveGroupRow';
import { TransferCreatorSheet } from '../../../components/groups/MemberSheets/TransferCreatorSheet';
import { Badge } from '../../../components/ui/Badge/Badge';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { useNow } from '../../../hooks/common/useNow';
import { useGroup } from '../../../hooks/groups/useGroup';
import type { RootScreenProps } from '../../../routes/routes';
import { DeleteGroupSheet } from './DeleteGroupSheet';
import { GroupDetailsForm } from './GroupDetailsForm';
import { TaskSettingsCard } from './TaskSettingsCard';

export function GroupSettingsScreen({
  navigation,
  route,
}: RootScreenProps<'GroupSettings'>): ReactElement {
  const { groupId } = route.params;
  const { group, membership, isAdmin, isCreator, ...loadState } = useGroup(groupId);
  const now = useNow();
  const [sheetName, setSheetName] = useState<'transfer' | 'delete' | null>(null);
  const header = <ScreenHeader title="Group settings" onBack={navigation.goBack} />;

  if (!group || !membership) {
    return (
      <Screen header={header}>
        <ScrollableLoadFallback state={loadState} />
      </Screen>
    );
  }

  const isPremium = isPremiumGroup(group, now);
  return (
    <Screen header={header}>
      <FormScrollView>
        <SectionTitle variant="overline" title="Name and emoji" />
        {isAdmin ? (
          <GroupDetailsForm group={group} />
        ) : (
          <ListCard>
            <ListRow
              leading={<EmojiTile emoji={group.emoji} size="small" />}
              title={group.name}
              subtitle="Admins can change these"
            />
          </ListCard>
        )}

        <SectionTitle variant="overline" title="Tasks" />
        <TaskSettingsCard group={group} isAdmin={isAdmin} />

        <SectionTitle variant="overline" title="Subscription" />
        <ListCard>
          <ListRow
            leading={<IconTile icon={Sparkles} tone="warning" />}
            title="Plan"
            subtitle={`Up to ${getPlanLimits(group, now).maxMembers} members`}
            trailing={
              <Badge
                label={isPremium ? 'Premium' : 'Free'}
                tone={isPremium ? 'success' : 'neutral'}
              />
            }
            hasChevron
            onPress={() => navigation.navigate('Plan', { groupId })}
          />
        </ListCard>

        <SectionTitle variant="overline" title="Membership" />
        <ListCard>
          {isCreator && group.memberIds.length > 1 && (
            <ListRow
              leading={<IconTile icon={Crown} />}
              title="Transfer creator role"
              subtitle="You stay on as an admin"
              hasChevron
              onPress={() => setSheetName('transfer')}
            />
          )}
          <LeaveGroupRow group={group} membership={membership} />
          {isCreator && (
            <ListRow
              leading={<IconTile icon={Trash} tone="danger" />}
              title="Delete group"
              titleTone="danger"
              subtitle="Erases everything, for everyone"
              onPress={() => setSheetName('delete')}
            />
          )}
        </ListCard>
      </FormScrollView>
      {sheetName === 'transfer' && (
        <TransferCreatorSheet groupId={groupId} onClose={() => setSheetName(null)} />
      )}
      {sheetName === 'delete' && (
        <DeleteGroupSheet group={group} isPremium={isPremium} onClose={() => setSheetName(null)} />
      )}
    </Screen>
  );
}
