import { useState, type ReactElement } from 'react';
import { ROLE_LABELS } from '../../../format/roleLabels';
import { useMembers } from '../../../hooks/groups/useMembers';
import { LoadFallback } from '../../common/LoadFallback/LoadFallback';
import { Avatar } from '../../ui/Avatar/Avatar';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { DividedList } from '../../ui/DividedList/DividedList';
import { ListRow } from '../../ui/ListRow/ListRow';
import { MemberChangeSheet } from './MemberChangeSheet';
import { sortMembers } from './sortMembers';

interface TransferCreatorSheetProps {
  groupId: string;
  onClose: () => void;
}

/** Asks for the new creator, and then for a confirmation. Open while mounted. */
export function TransferCreatorSheet({
  groupId,
  onClose,
}: TransferCreatorSheetProps): ReactElement {
  const { members, ...loadState } = useMembers(groupId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = members.find(({ id }) => id === selectedId);
  if (selectedMember) {
    return <MemberChangeSheet member={selectedMember} change="transfer" onClose={onClose} />;
  }

  const candidates = sortMembers(members).filter(({ role }) => role !== 'creator');
  return (
    <BottomSheet isVisible title="Choose the new creator" onClose={onClose}>
      <LoadFallback state={loadState}>
        <DividedList>
          {candidates.map(({ id, displayName, colorIndex, role }) => (
            <ListRow
              key={id}
              leading={<Avatar name={displayName} colorIndex={colorIndex} />}
              title={displayName}
              subtitle={ROLE_LABELS[role]}
              hasChevron
              onPress={() => setSelectedId(id)}
            />
          ))}
        </DividedList>
      </LoadFallback>
    </BottomSheet>
  );
}
