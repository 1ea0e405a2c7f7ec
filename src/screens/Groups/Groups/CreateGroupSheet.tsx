import { createGroupSchema, DEFAULT_GROUP_EMOJI, type CreateGroupInput } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CommandFormSheet } from '../../../components/forms/CommandFormSheet/CommandFormSheet';
import { GroupFields } from '../../../components/groups/GroupFields/GroupFields';
import { AppText } from '../../../components/ui/AppText/AppText';
import { getDeviceTimeZone } from '../../../format/timeZones';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useCreateCommand } from '../../../hooks/actions/useCreateCommand';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useMembershipWait } from './useMembershipWait';

interface CreateGroupSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so that dismissing it keeps the typed name. */
export function CreateGroupSheet({ isVisible, onClose }: CreateGroupSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const createGroup = useCreateCommand(
    'createGroup',
    (input, { groupId }) => ({ name: 'editGroup', input: { ...input, groupId } }),
    { errorDisplay: 'inline' },
  );
  const form = useForm<CreateGroupInput>({
    resolver: createSchemaResolver(createGroupSchema),
    defaultValues: { name: '', emoji: DEFAULT_GROUP_EMOJI },
  });
  const { isWaiting, waitForMembership } = useMembershipWait(groupId => {
    resetAndClose();
    navigation.navigate('GroupHome', { groupId });
    navigation.navigate('GroupSetup', { groupId, step: 'members' });
  });

  function resetAndClose(): void {
    form.reset();
    createGroup.reset();
    onClose();
  }

  const submitForm = form.handleSubmit(async input => {
    // The keyboard's return key stays enabled while the button shows progress.
    if (isWaiting) {
      return;
    }
    const outcome = await createGroup.run({ ...input, timeZone: getDeviceTimeZone() });
    if (outcome.isSuccess) {
      waitForMembership(outcome.result.groupId);
    }
  });

  return (
    <CommandFormSheet
      isVisible={isVisible}
      title="New group"
      submitLabel="Create group"
      command={createGroup}
      isWaiting={isWaiting}
      onSubmit={submitForm}
      // A later save must create another group, not rename the unconfirmed one.
      onClose={createGroup.hasUnconfirmedSave ? resetAndClose : onClose}
    >
      <AppText tone="secondary">Give it a name and an emoji. You can invite people next.</AppText>
      <GroupFields control={form.control} autoFocus onSubmit={submitForm} />
    </CommandFormSheet>
  );
}
