import {
  extractInviteCode,
  hasErrorCode,
  INVITE_CODE_LENGTH,
  joinGroupSchema,
  type JoinGroupInput,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { CommandFormSheet } from '../../../components/forms/CommandFormSheet/CommandFormSheet';
import { Notice } from '../../../components/ui/Notice/Notice';
import { TextField } from '../../../components/ui/TextField/TextField';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useLateSuccessEffect } from '../../../hooks/actions/useLateSuccessEffect';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import { useStyles } from '../../../theme';
import { showToast } from '../../../toast/showToast';
import { buildStyles } from './JoinGroupSheet.styles';
import { useMembershipWait } from './useMembershipWait';

interface JoinGroupSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so that dismissing it keeps the typed code. */
export function JoinGroupSheet({ isVisible, onClose }: JoinGroupSheetProps): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const memberships = useMyMemberships().documents;
  const joinGroup = useCommand('joinGroup', { errorDisplay: 'inline' });
  const form = useForm<JoinGroupInput>({
    resolver: createSchemaResolver(joinGroupSchema),
    defaultValues: { inviteCode: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'inviteCode' });
  const { isWaiting, waitForMembership } = useMembershipWait(groupId => {
    form.reset();
    onClose();
    navigation.navigate('GroupHome', { groupId });
  });
  useLateSuccessEffect(joinGroup, () => form.reset());

  const submitForm = form.handleSubmit(async input => {
    const previousGroupIds = memberships.map(({ groupId }) => groupId);
    const outcome = await joinGroup.run(input);
    if (!outcome.isSuccess) {
      return;
    }
    if (previousGroupIds.includes(outcome.result.groupId)) {
      showToast({ tone: 'info', title: "You're already in that group" });
    }
    waitForMembership(outcome.result.groupId);
  });

  function changeCode(text: string): void {
    joinGroup.clearError();
    field.onChange(extractInviteCode(text));
  }

  const isCodeRejected = hasErrorCode(joinGroup.error, 'INVALID_INVITE_CODE', 'GROUP_FULL');
  return (
    <CommandFormSheet
      isVisible={isVisible}
      title="Join by code"
      submitLabel="Join group"
      command={joinGroup}
      isWaiting={isWaiting}
      isErrorHidden={isCodeRejected}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        ref={field.ref}
        label="Invite code"
        value={field.value}
        onChangeText={changeCode}
        hint={`Type the ${INVITE_CODE_LENGTH} characters an admin gave you, or paste their invitation.`}
        error={isCodeRejected ? joinGroup.errorMessage : fieldState.error?.message}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        inputStyle={styles.codeInput}
      />
      {hasErrorCode(joinGroup.error, 'GROUP_FULL') && (
        <Notice text="Ask the group's creator to make room for you, then try again." />
      )}
    </CommandFormSheet>
  );
}
