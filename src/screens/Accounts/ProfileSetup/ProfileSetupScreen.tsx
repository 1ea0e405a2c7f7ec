import { formatEmail, setDisplayNameSchema } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DISPLAY_NAME_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { DeleteAccountSheet } from '../../../components/accounts/DeleteAccountSheet/DeleteAccountSheet';
import { TermsNotice } from '../../../components/accounts/TermsNotice/TermsNotice';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { SubmitButton } from '../../../components/forms/SubmitButton/SubmitButton';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
import { useSignOut } from '../../../hooks/session/useSignOut';
import type { SessionUser } from '../../../services/auth/AuthService';

interface ProfileSetupScreenProps {
  user: SessionUser;
  initialName: string;
}

/** For a login without a profile: a sign-up by link, or an interrupted sign-up by password. */
export function ProfileSetupScreen({ user, initialName }: ProfileSetupScreenProps): ReactElement {
  const { auth, database } = useServices();
  const [isProfileCreated, setIsProfileCreated] = useState(false);
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  const form = useForm({
    resolver: createSchemaResolver(setDisplayNameSchema),
    defaultValues: { displayName: initialName },
  });
  const signOut = useAsyncAction(useSignOut());
  const createProfile = useAsyncAction(
    async (displayName: string) => {
      // The ID token of a login that another device deleted stays valid for up to an hour.
      await auth.verifyLogin();
      await database.createProfile({ ...user, displayName });
      setIsProfileCreated(true);
    },
    { errorDisplay: 'inline', requiresConnection: true },
  );
  const submitForm = form.handleSubmit(({ displayName }) => createProfile.run(displayName));

  return (
    <WelcomeLayout
      title="What's your name?"
      text={`You're signed in as ${formatEmail(user.email)}.`}
    >
      <FormTextField
        {...DISPLAY_NAME_FIELD_PROPS}
        control={form.control}
        name="displayName"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label="Continue"
        // The screen closes only when the listener delivers the profile.
        isLoading={createProfile.isRunning || isProfileCreated}
        errorMessage={createProfile.errorMessage}
        onPress={submitForm}
      />
      <TermsNotice />
      <ButtonRow>
        <Button
          label="Sign out"
          variant="text"
          isLoading={signOut.isRunning}
          onPress={signOut.run}
        />
        <Button
          label="Delete account"
          variant="text"
          onPress={() => setIsDeleteSheetVisible(true)}
        />
      </ButtonRow>
      <DeleteAccountSheet
        isVisible={isDeleteSheetVisible}
        onClose={() => setIsDeleteSheetVisible(false)}
      />
    </WelcomeLayout>
  );
}
