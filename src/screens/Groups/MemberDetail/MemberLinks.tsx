import type { Group, Membership } from '@tallystar/domain';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useState, type ReactElement } from 'react';
import { AbsenceRow } from '../../../components/absences/AbsenceRow/AbsenceRow';
import { EditManagedMemberSheet } from '../../../components/managedMembers/EditManagedMemberSheet/EditManagedMemberSheet';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { formatNumber } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';

interface MemberLinksProps {
  group: Group;
  member: Membership;
  isDelegate: boolean;
}

export function MemberLinks({ group, member, isDelegate }: MemberLinksProps): ReactElement {
  const { groupId, userId, displayName, pairingTimes = [] } = member;
  const navigation = useAppNavigation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={History} />}
          title="Star history"
          hasChevron
          onPress={() => navigation.navigate('StarHistory', { groupId, userId })}
        />
        <AbsenceRow group={group} member={member} />
        {isDelegate && (
          <ListRow
            leading={<IconTile icon={TabletSmartphone} />}
            title={`${displayName}'s devices`}
            trailing={
              <AppText variant="caption" tone="secondary">
                {pairingTimes.length > 0 ? formatNumber(pairingTimes.length) : 'None'}
              </AppText>
            }
            hasChevron
            onPress={() => navigation.navigate('ManagedDevices', { groupId, userId })}
          />
        )}
        {isDelegate && (
          <ListRow
            leading={<IconTile icon={Pencil} />}
            title="Name and avatar"
            hasChevron
            onPress={() => setIsEditing(true)}
          />
        )}
      </ListCard>
      {isEditing && <EditManagedMemberSheet member={member} onClose={() => setIsEditing(false)} />}
    </>
  );
}
