import { createGroupSchema, type CreateGroupInput, type Group } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../../components/forms/DiscardGuard/useDiscardGuard';
import { SubmitButton } from '../../../components/forms/SubmitButton/SubmitButton';
import { GroupFields } from '../../../components/groups/GroupFields/GroupFields';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useCommand } from '../../../hooks/actions/useCommand';
import { showToast } from '../../../toast/showToast';

export function GroupDetailsForm({ group }: { group: Group }): ReactElement {
  const editGroup = useCommand('editGroup', { errorDisplay: 'inline' });
  const form = useForm<CreateGroupInput>({
    resolver: createSchemaResolver(createGroupSchema),
    // An unedited field follows the group, so that saving cannot undo another admin's change.
    values: { name: group.name, emoji: group.emoji },
    resetOptions: { keepDirtyValues: true },
  });
  const [name, emoji] = useWatch({ control: form.control, name: ['name', 'emoji'] });
  // The listener also confirms a save whose reply is lost.
  const isSaved = name.trim() === group.name && emoji === group.emoji;
  const isDirty = Object.values(form.formState.dirtyFields).includes(true) && !isSaved;
  const { discardSheet } = useDiscardGuard(isDirty, editGroup.isRunning);

  const submitForm = form.handleSubmit(async fields => {
    const outcome = await editGroup.run({ groupId: group.id, ...fields });
    if (outcome.isSuccess) {
      form.reset(fields, { keepDirtyValues: false });
      showToast({ tone: 'success', title: 'Group saved' });
    }
  });

  return (
    <>
      <GroupFields control={form.control} onSubmit={submitForm} />
      {isDirty && (
        <SubmitButton
          label="Save changes"
          isLoading={editGroup.isRunning}
          errorMessage={editGroup.errorMessage}
          onPress={submitForm}
        />
      )}
      {discardSheet}
    </>
  );
}
