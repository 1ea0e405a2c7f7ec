import { changePasswordSchema, hasErrorCode } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { NEW_PASSWORD_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { ReauthenticationSheet } from '../../../components/accounts/Reauthentication/ReauthenticationSheet';
import { Screen } from '../../../components/common/Screen/Screen';
import { useDiscardGuard } from '../../../components/forms/DiscardGuard/useDiscardGuard';
import { SubmitButton } from '../../../components/forms/SubmitButton/SubmitButton';
import { AppText } from '../../../components/ui/AppText/AppText';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useHasKnownPassword } from '../../../hooks/accounts/useHasKnownPassword';
import { useUserEmail } from '../../../hooks/accounts/useUserEmail';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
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
  const form = useForm({
    resolver: createSchemaResolver(changePasswordSchema),
    defaultValues: { newPassword: '' },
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

  // A user who has just signed in by link should not have to wait for a second email.
  const saveOrPrompt = useAsyncAction(
    async () => {
      try {
        await savePassword();
      } catch (error) {
        if (!hasErrorCode(error, 'RECENT_SIGN_IN_REQUIRED')) {
          throw error;
        }
        setIsPromptVisible(true);
      }
    },
    { errorDisplay: 'inline', requiresConnection: true },
  );
  const submitForm = form.handleSubmit(() =>
    hasKnownPassword ? setIsPromptVisible(true) : saveOrPrompt.run(),
  );

  const title = hasKnownPassword ? 'Change password' : 'Set a password';
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <FormScrollView>
        <AppText tone="secondary">
          {`Choose a password for ${email}. Your other devices will be signed out.`}
        </AppText>
        <FormTextField
          {...NEW_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="newPassword"
          label="New password"
          onSubmitEditing={submitForm}
        />
        <SubmitButton
          label="Save password"
          isLoading={saveOrPrompt.isRunning}
          errorMessage={saveOrPrompt.errorMessage}
          onPress={submitForm}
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
