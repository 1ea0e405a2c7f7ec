import type { Group } from '@tallystar/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Globe from 'lucide-react-native/icons/globe';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { AbsenceRow } from '../../../components/absences/AbsenceRow/AbsenceRow';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SwitchRow } from '../../../components/ui/SwitchRow/SwitchRow';
import { formatTimeZone } from '../../../format/timeZones';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { TimeZoneSheet } from './TimeZoneSheet';

function ApprovalDefaultRow({ group }: { group: Group }): ReactElement {
  const offlineReason = useOfflineReason();
  const editGroup = useCommand('editGroup');
  // Shown from the tap until the listener confirms it or the command fails.
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);
  if (requestedValue === group.isApprovalRequiredByDefault) {
    setRequestedValue(null);
  }

  async function saveDefault(isApprovalRequiredByDefault: boolean): Promise<void> {
    setRequestedValue(isApprovalRequiredByDefault);
    const outcome = await editGroup.run({ groupId: group.id, isApprovalRequiredByDefault });
    if (!outcome.isSuccess) {
      setRequestedValue(null);
    }
  }

  return (
    <SwitchRow
      leading={<IconTile icon={BadgeCheck} />}
      title="Needs approval"
      subtitle={offlineReason ?? 'The default for new tasks'}
      value={requestedValue ?? group.isApprovalRequiredByDefault}
      disabled={!!offlineReason || editGroup.isRunning}
      onValueChange={saveDefault}
    />
  );
}

export function TaskSettingsCard({
  group,
  isAdmin,
}: {
  group: Group;
  isAdmin: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const [isEditingZone, setIsEditingZone] = useState(false);
  return (
    <>
      <ListCard>
        {isAdmin && <ApprovalDefaultRow group={group} />}
        {isAdmin && (
          <ListRow
            leading={<IconTile icon={Repeat} />}
            title="Repeating tasks"
            hasChevron
            onPress={() => navigation.navigate('SeriesList', { groupId: group.id })}
          />
        )}
        <AbsenceRow group={group} member={null} />
        <ListRow
          leading={<IconTile icon={Globe} />}
          title="Time zone"
          subtitle={formatTimeZone(group.timeZone)}
          hasChevron={isAdmin}
          onPress={isAdmin ? () => setIsEditingZone(true) : undefined}
        />
      </ListCard>
      {isAdmin && isEditingZone && (
        <TimeZoneSheet group={group} onClose={() => setIsEditingZone(false)} />
      )}
    </>
  );
}
