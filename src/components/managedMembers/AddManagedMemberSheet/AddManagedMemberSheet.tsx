import {
  findGroupFullError,
  isPremiumGroup,
  managedProfileSchema,
  type Membership,
} from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useCreateCommand } from '../../../hooks/actions/useCreateCommand';
import { useNow } from '../../../hooks/common/useNow';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { CommandFormSheet } from '../../forms/CommandFormSheet/CommandFormSheet';
import { PlanLimitNotice } from '../../plans/PlanLimitNotice/PlanLimitNotice';
import { AppText } from '../../ui/AppText/AppText';
import { AVATAR_EMOJIS } from '../../ui/AvatarPicker/avatarEmojis';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { Checkbox } from '../../ui/Checkbox/Checkbox';
import { ManagedProfileFields } from '../ManagedProfileFields/ManagedProfileFields';

interface AddManagedMemberSheetProps {
  groupId: string;
  isVisible: boolean;
  /** Called after `onClose`. */
  onAdded?(userId: string): void;
  onClose(): void;
}

function findUnusedAvatarEmoji(members: Membership[]): string | null {
  return (
    AVATAR_EMOJIS.find(emoji => members.every(({ avatarEmoji }) => avatarEmoji !== emoji)) ?? null
  );
}

/** Stays mounted while closed, which keeps the typed name, and the confirmation for a sibling. */
export function AddManagedMemberSheet({
  groupId,
  isVisible,
  onAdded,
  onClose,
}: AddManagedMemberSheetProps): ReactElement {
  const now = useNow();
  const { group } = useGroup(groupId);
  const { members } = useMembers(groupId);
  const [hasConsent, setHasConsent] = useState(false);
  const addMember = useCreateCommand(
    'addManagedMember',
    (input, { userId }) => ({ name: 'editManagedMember', input: { ...input, userId } }),
    { errorDisplay: 'inline' },
  );
  // The listener can precede the reply, and list the new member with the avatar and the last seat.
  const isSaving = addMember.isRunning || addMember.hasUnconfirmedSave;
  const form = useForm({
    resolver: createSchemaResolver(managedProfileSchema),
    values: isSaving ? undefined : { displayName: '', avatarEmoji: findUnusedAvatarEmoji(members) },
    resetOptions: { keepDirtyValues: true },
  });
  const consentError =
    form.formState.isSubmitted && !hasConsent ? 'Tick this to add the child.' : undefined;
  useAnnouncement([consentError]);

  function resetAndClose(): void {
    form.reset(undefined, { keepDirtyValues: false });
    addMember.reset();
    onClose();
  }

  const submitForm = form.handleSubmit(async profile => {
    if (!hasConsent) {
      // The keyboard would cover the checkbox and its error.
      Keyboard.dismiss();
      return;
    }
    const outcome = await addMember.run({ groupId, ...profile });
    if (outcome.isSuccess) {
      resetAndClose();
      onAdded?.(outcome.result.userId);
    }
  });

  const groupFullError = group && !isSaving && findGroupFullError(group, now);
  if (groupFullError) {
    return (
      <BottomSheet isVisible={isVisible} title="Add a child" onClose={onClose}>
        <AppText tone="secondary">
          {`A child takes a seat like any member, and all ${groupFullError.details.maxMembers} are taken.`}
        </AppText>
        {!isPremiumGroup(group, now) && (
          <PlanLimitNotice groupId={groupId} error={groupFullError} onNavigate={onClose} />
        )}
      </BottomSheet>
    );
  }
  return (
    <CommandFormSheet
      isVisible={isVisible}
      title="Add a child"
      submitLabel="Add child"
      command={addMember}
      onSubmit={submitForm}
      // A later save must add another member, not rename the unconfirmed one.
      onClose={addMember.hasUnconfirmedSave ? resetAndClose : onClose}
    >
      <ManagedProfileFields
        control={form.control}
        colorIndex={group?.nextColorIndex ?? 0}
        hint="A nickname is fine. No email needed."
      />
      <Checkbox
        label="I'm the parent, or have the parent's permission"
        hint={consentError}
        hintTone="danger"
        isChecked={hasConsent}
        onChange={setHasConsent}
      />
    </CommandFormSheet>
  );
}
