import { confirmPasswordSchema, formatEmail } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { CURRENT_PASSWORD_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { handlePasswordError } from '../../../components/accounts/AccountFields/handlePasswordError';
import { SingleFieldForm } from '../../../components/accounts/SingleFieldForm/SingleFieldForm';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { Button } from '../../../components/ui/Button/Button';
import { useRequestForm } from '../../../hooks/accounts/useRequestForm';
import { useSignInActions } from '../../../hooks/accounts/useSignInFlow';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';
import { DisablePasswordButton } from './DisablePasswordButton';

/** Precedes the first sign-in by code to an account whose password someone else may have set. */
export function KeepPasswordScreen({
  navigation,
  route,
}: SignedOutScreenProps<'KeepPassword'>): ReactElement {
  const { email, code } = route.params;
  const { signInAndVerifyEmail } = useSignInActions();
  const { form, request } = useRequestForm({
    schema: confirmPasswordSchema,
    defaultValues: { password: '' },
    async sendRequest({ password }) {
      try {
        await signInAndVerifyEmail({ email, password, code });
      } catch (error) {
        handlePasswordError(form, error);
      }
    },
  });

  return (
    <WelcomeLayout
      title="Keep your password?"
      text={`${formatEmail(email)} already has a password. Enter it once, so we know it was you who set it.`}
      onBack={navigation.goBack}
    >
      <SingleFieldForm
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label="Current password"
        submitLabel="Keep it and sign in"
        request={request}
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
