import { currentPasswordSchema, formatEmail, hasErrorCode } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { CURRENT_PASSWORD_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { SubmitButton } from '../../../components/forms/SubmitButton/SubmitButton';
import { Button } from '../../../components/ui/Button/Button';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useSignInActions } from '../../../hooks/accounts/useSignInFlow';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';
import { DisablePasswordButton } from './DisablePasswordButton';

const passwordFormSchema = z.object({ password: currentPasswordSchema });

/** Precedes the first sign-in by code to an account whose password someone else may have set. */
export function KeepPasswordScreen({
  navigation,
  route,
}: SignedOutScreenProps<'KeepPassword'>): ReactElement {
  const { email, code } = route.params;
  const form = useForm({
    resolver: createSchemaResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const signIn = useAsyncAction(useSignInActions().signInAndVerifyEmail, {
    errorDisplay: 'inline',
    requiresConnection: true,
  });
  const submitForm = form.handleSubmit(({ password }) => signIn.run({ email, password, code }));
  const isPasswordWrong = hasErrorCode(signIn.error, 'INVALID_CREDENTIALS');

  return (
    <WelcomeLayout
      title="Keep your password?"
      text={`${formatEmail(email)} already has a password. Enter it once, so we know it was you who set it.`}
      onBack={navigation.goBack}
    >
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label="Current password"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label="Keep it and sign in"
        isLoading={signIn.isRunning}
        errorMessage={isPasswordWrong ? 'Wrong password.' : signIn.errorMessage}
        onPress={submitForm}
      />
      <Button
        label="Choose a new password"
        variant="tint"
        onPress={() => navigation.navigate('ResetPassword', { email, code })}
      />
      <DisablePasswordButton code={code} />
    </WelcomeLayout>
  );
}
