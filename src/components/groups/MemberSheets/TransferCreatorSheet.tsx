import { findManagedRestrictionError } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../../hooks/common/useNow';
import { useMembers } from '../../../hooks/groups/useMembers';
import { LoadFallback } from '../../common/LoadFallback/LoadFallback';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { DividedList } from '../../ui/DividedList/DividedList';
import { Notice } from '../../ui/Notice/Notice';
import { MemberChangeSheet } from './MemberChangeSheet';
import { MemberSummaryRow } from './MemberSummaryRow';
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
  const now = useNow();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = members.find(({ id }) => id === selectedId);
  if (selectedMember) {
    return <MemberChangeSheet member={selectedMember} change="transfer" onClose={onClose} />;
  }

  const candidates = sortMembers(members).filter(
    member => member.role !== 'creator' && !findManagedRestrictionError(member),
  );
  return (
    <BottomSheet isVisible title="Choose the new creator" onClose={onClose}>
      <LoadFallback state={loadState}>
        {candidates.length === 0 && (
          <Notice text="A child can't be the creator. Invite another adult first, or delete the group." />
        )}
        <DividedList>
          {candidates.map(member => (
            <MemberSummaryRow
              key={member.id}
              member={member}
              now={now}
              onPress={() => setSelectedId(member.id)}
            />
          ))}
        </DividedList>
      </LoadFallback>
    </BottomSheet>
  );
}
