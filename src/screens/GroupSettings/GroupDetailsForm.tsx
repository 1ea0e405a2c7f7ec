import { createGroupSchema, type CreateGroupInput, type Group } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { useDiscardGuard } from '../../components/DiscardGuard/useDiscardGuard';
import { GroupFields } from '../../components/GroupFields/GroupFields';
import { Notice } from '../../components/Notice/Notice';
import { showToast } from '../../components/Toast/showToast';
import { createSchemaResolver } from '../../forms/createSchemaResolver';
import { useCommand } from '../../hooks/actions/useCommand';
import { useOfflineReason } from '../../hooks/session/useConnectivity';

export function GroupDetailsForm({ group }: { group: Group }): ReactElement {
  const offlineReason = useOfflineReason();
  const editGroup = useCommand('editGroup', { errorDisplay: 'inline' });
  const form = useForm<CreateGroupInput>({
    resolver: createSchemaResolver(createGroupSchema),
    defaultValues: { name: group.name, emoji: group.emoji },
  });
  const { isDirty } = form.formState;
  const { discardSheet } = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async fields => {
    const outcome = await editGroup.run({ groupId: group.id, ...fields });
    if (outcome.isSuccess) {
      form.reset(fields);
      showToast({ tone: 'success', title: 'Group saved' });
    }
  });

  const errorMessage = offlineReason ?? editGroup.errorMessage;
  return (
    <>
      <GroupFields control={form.control} onSubmit={submitForm} />
      {isDirty && (
        <>
          {!!errorMessage && <Notice tone="danger" text={errorMessage} />}
          <Button
            label="Save changes"
            isLoading={editGroup.isRunning}
            disabled={!!offlineReason}
            onPress={submitForm}
          />
        </>
      )}
      {discardSheet}
    </>
  );
}
