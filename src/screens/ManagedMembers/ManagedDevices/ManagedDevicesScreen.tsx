import type { Membership } from '@tallystar/domain';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ManagedMemberScreen } from '../../../components/managedMembers/ManagedMemberScreen/ManagedMemberScreen';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { useListContentStyle } from '../../../components/ui/CardList/useListContentStyle';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import type { RootScreenProps } from '../../../routes/routes';
import { useStyles } from '../../../theme';
import { CurrentDeviceCard } from './CurrentDeviceCard';
import { buildStyles } from './ManagedDevices.styles';
import { OtherDeviceCard } from './OtherDeviceCard';
import { RevokeSessionsCard } from './RevokeSessionsCard';

export function ManagedDevicesScreen({
  navigation,
  route,
}: RootScreenProps<'ManagedDevices'>): ReactElement {
  const { groupId, userId, isNew = false } = route.params;
  const styles = useStyles(buildStyles);
  const contentStyle = useListContentStyle();

  function renderContent(member: Membership): ReactElement {
    return (
      <>
        <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
          {/* The screen that added the member may hold a draft, which a switch would discard. */}
          <CurrentDeviceCard member={member} canSwitch={!isNew} />
          <OtherDeviceCard member={member} />
          {isNew ? (
            <Card>
              <ListRow
                isCompact
                leading={<IconTile icon={HandHeart} tone="warning" />}
                title="No device? No problem"
                subtitle={`Open ${member.displayName} in Members to mark tasks done and spend stars together.`}
              />
            </Card>
          ) : (
            <RevokeSessionsCard member={member} />
          )}
        </ScrollView>
        {isNew && (
          <BottomActionBar>
            <Button label="Done" variant="tint" onPress={navigation.goBack} />
          </BottomActionBar>
        )}
      </>
    );
  }

  return (
    <ManagedMemberScreen
      groupId={groupId}
      userId={userId}
      title={isNew ? 'Child added' : 'Devices'}
      formatSubtitle={({ displayName }) =>
        isNew ? `Where will ${displayName} use Tallystar?` : `Where ${displayName} uses Tallystar`
      }
      renderContent={renderContent}
    />
  );
}
