import {
  findAbsenceAccessError,
  findPlannedAbsence,
  type Group,
  type Membership,
} from '@tallystar/domain';
import Plane from 'lucide-react-native/icons/plane';
import { useState, type ReactElement } from 'react';
import { formatDayRange } from '../../../format/formatDays';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useGroupToday } from '../../../hooks/groups/useGroupToday';
import { IconTile } from '../../ui/IconTile/IconTile';
import { ListRow } from '../../ui/ListRow/ListRow';
import { AbsenceSheet } from './AbsenceSheet';

interface AbsenceRowProps {
  group: Group;
  /** Null for the whole group. */
  member: Membership | null;
}

/** Shows the planned absence, and edits it for a user who may. */
export function AbsenceRow({ group, member }: AbsenceRowProps): ReactElement {
  const { membership } = useGroup(group.id);
  const today = useGroupToday(group.id);
  const [isEditing, setIsEditing] = useState(false);
  const userId = member?.userId ?? null;
  const absence = findPlannedAbsence(group, userId, today);
  const groupAbsence = member && findPlannedAbsence(group, null, today);
  const canEdit = !!membership && !findAbsenceAccessError(membership, userId);
  const lines = [
    absence && formatDayRange(absence, today),
    groupAbsence && `Everyone: ${formatDayRange(groupAbsence, today)}`,
  ];

  return (
    <>
      <ListRow
        leading={<IconTile icon={Plane} />}
        title={member ? 'Away' : 'Everyone away'}
        subtitle={lines.filter(Boolean).join('\n') || 'No dates'}
        hasChevron={canEdit}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      {canEdit && isEditing && (
        <AbsenceSheet
          group={group}
          member={member}
          actor={membership}
          today={today}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
