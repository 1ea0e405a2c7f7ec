import { changePasswordSchema, formatEmail } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { NEW_PASSWORD_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { SubmitButton } from '../../../components/forms/SubmitButton/SubmitButton';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';

export function ResetPasswordScreen({
  navigation,
  route,
}: SignedOutScreenProps<'ResetPassword'>): ReactElement {
  const { email, code } = route.params;
  const { auth } = useServices();
  const form = useForm({
    resolver: createSchemaResolver(changePasswordSchema),
    defaultValues: { newPassword: '' },
  });
  const resetPassword = useAsyncAction(auth.resetPassword, {
    errorDisplay: 'inline',
    requiresConnection: true,
  });
  const submitForm = form.handleSubmit(({ newPassword }) =>
    resetPassword.run({ email, code, newPassword }),
  );

  return (
    <WelcomeLayout
      title="Choose a new password"
      text={`It's for ${formatEmail(email)}. Your other devices will be signed out.`}
      onBack={navigation.goBack}
    >
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label="Save and sign in"
        isLoading={resetPassword.isRunning}
        errorMessage={resetPassword.errorMessage}
        onPress={submitForm}
      />
    </WelcomeLayout>
  );
}
