import { changePasswordSchema, hasErrorCode } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { NEW_PASSWORD_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { ReauthenticationSheet } from '../../../components/accounts/Reauthentication/ReauthenticationSheet';
import { SingleFieldForm } from '../../../components/accounts/SingleFieldForm/SingleFieldForm';
import { Screen } from '../../../components/common/Screen/Screen';
import { useDiscardGuard } from '../../../components/forms/DiscardGuard/useDiscardGuard';
import { AppText } from '../../../components/ui/AppText/AppText';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useHasKnownPassword } from '../../../hooks/accounts/useHasKnownPassword';
import { useRequestForm } from '../../../hooks/accounts/useRequestForm';
import { useUserEmail } from '../../../hooks/accounts/useUserEmail';
import { useServices } from '../../../hooks/common/useServices';
import type { RootScreenProps } from '../../../routes/routes';
import { showToast } from '../../../toast/showToast';

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const { auth } = useServices();
  const email = useUserEmail();
  const hasKnownPassword = useHasKnownPassword();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const { form, request } = useRequestForm({
    schema: changePasswordSchema,
    defaultValues: { newPassword: '' },
    sendRequest: savePasswordOrPrompt,
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  async function savePassword(): Promise<void> {
    await auth.changePassword(form.getValues('newPassword'));
    setIsPromptVisible(false);
    showToast({ tone: 'success', title: 'Password saved' });
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function savePasswordOrPrompt(): Promise<void> {
    if (hasKnownPassword) {
      setIsPromptVisible(true);
      return;
    }
    // A user who has just signed in by link should not have to wait for a second email.
    try {
      await savePassword();
    } catch (error) {
      if (!hasErrorCode(error, 'RECENT_SIGN_IN_REQUIRED')) {
        throw error;
      }
      setIsPromptVisible(true);
    }
  }

  const title = hasKnownPassword ? 'Change password' : 'Set a password';
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <FormScrollView>
        <AppText tone="secondary">
          {`Choose a password for ${email}. Your other devices will be signed out.`}
        </AppText>
        <SingleFieldForm
          {...NEW_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="newPassword"
          label="New password"
          submitLabel="Save password"
          request={request}
        />
      </FormScrollView>
      <ReauthenticationSheet
        isVisible={isPromptVisible}
        title="Confirm it's you"
        message="This keeps anyone else from changing your password."
        confirmLabel="Confirm and save"
        action={savePassword}
        onClose={() => setIsPromptVisible(false)}
      />
      {discardSheet}
    </Screen>
  );
}
