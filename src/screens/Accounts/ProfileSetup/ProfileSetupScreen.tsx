import { formatEmail, setDisplayNameSchema } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { DISPLAY_NAME_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { DeleteAccountSheet } from '../../../components/accounts/DeleteAccountSheet/DeleteAccountSheet';
import { SingleFieldForm } from '../../../components/accounts/SingleFieldForm/SingleFieldForm';
import { TermsNotice } from '../../../components/accounts/TermsNotice/TermsNotice';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { useRequestForm } from '../../../hooks/accounts/useRequestForm';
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
  const signOut = useAsyncAction(useSignOut());
  const { form, request } = useRequestForm({
    schema: setDisplayNameSchema,
    defaultValues: { displayName: initialName },
    async sendRequest({ displayName }) {
      // The ID token of a login that another device deleted stays valid for up to an hour.
      await auth.verifyLogin();
      await database.createProfile({ ...user, displayName });
      setIsProfileCreated(true);
    },
  });

  return (
    <WelcomeLayout
      title="What's your name?"
      text={`You're signed in as ${formatEmail(user.email)}.`}
    >
      <SingleFieldForm
        {...DISPLAY_NAME_FIELD_PROPS}
        control={form.control}
        name="displayName"
        enterKeyHint="done"
        submitLabel="Continue"
        request={request}
        // The screen closes only when the listener delivers the profile.
        isWaiting={isProfileCreated}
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
