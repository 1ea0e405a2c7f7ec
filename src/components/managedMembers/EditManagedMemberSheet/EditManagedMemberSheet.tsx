import { managedProfileSchema, type Membership } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildActiveMembersQuery } from '../../../queries/groupQueries';
import { CommandFormSheet } from '../../forms/CommandFormSheet/CommandFormSheet';
import { ManagedProfileFields } from '../ManagedProfileFields/ManagedProfileFields';

interface EditManagedMemberSheetProps {
  member: Membership;
  onClose(): void;
}

/** Open while mounted. */
export function EditManagedMemberSheet({
  member,
  onClose,
}: EditManagedMemberSheetProps): ReactElement {
  const { groupId, userId, colorIndex, avatarEmoji = null } = member;
  // `useMembers` numbers a duplicate name, and the number must not be saved.
  const storedMembers = useQuery(buildActiveMembersQuery(groupId)).documents;
  const { displayName } = storedMembers.find(({ id }) => id === member.id) ?? member;
  const editMember = useCommand('editManagedMember', { errorDisplay: 'inline' });
  const form = useForm({
    resolver: createSchemaResolver(managedProfileSchema),
    defaultValues: { displayName, avatarEmoji },
  });

  const submitForm = form.handleSubmit(async profile => {
    const outcome = await editMember.run({ groupId, userId, ...profile });
    if (outcome.isSuccess) {
      onClose();
    }
  });

  return (
    <CommandFormSheet
      isVisible
      title="Name and avatar"
      submitLabel="Save"
      command={editMember}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <ManagedProfileFields control={form.control} colorIndex={colorIndex} />
    </CommandFormSheet>
  );
}
