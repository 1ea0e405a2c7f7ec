import { formatEmail, MAGIC_LINK_LIFETIME_MINUTES } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { CODE_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { ResendLinkButton } from '../../../components/accounts/ResendLinkButton/ResendLinkButton';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { SubmitButton } from '../../../components/forms/SubmitButton/SubmitButton';
import { AppText } from '../../../components/ui/AppText/AppText';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { useCodeForm } from '../../../hooks/accounts/useCodeForm';
import { useCodeSignIn } from '../../../hooks/accounts/useCodeSignIn';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';

const WORDINGS = {
  signIn: { linkName: 'sign-in link', submitLabel: 'Sign in' },
  resetPassword: { linkName: 'password reset link', submitLabel: 'Continue' },
};

export function CheckEmailScreen({
  navigation,
  route,
}: SignedOutScreenProps<'CheckEmail'>): ReactElement {
  const { email, purpose } = route.params;
  const { linkName, submitLabel } = WORDINGS[purpose];
  const form = useCodeForm();
  const signIn = useCodeSignIn(email);
  const submitForm = form.handleSubmit(({ code }) => signIn.run('signIn', code));

  function clearAttempt(): void {
    form.reset();
    signIn.clearError();
  }

  return (
    <WelcomeLayout
      title="Check your email"
      text={`We sent a ${linkName} to ${formatEmail(email)}. Open it on this device, or paste its code below.`}
      onBack={navigation.goBack}
    >
      <FormTextField
        {...CODE_FIELD_PROPS}
        control={form.control}
        name="code"
        hint={`It works once, for ${MAGIC_LINK_LIFETIME_MINUTES} minutes.`}
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={submitLabel}
        isLoading={signIn.isRunning}
        errorMessage={signIn.errorMessage}
        onPress={submitForm}
      />
      <ResendLinkButton email={email} purpose={purpose} onSent={clearAttempt} />
      <AppText variant="caption" tone="secondary" isCentered>
        No email after a minute? Look in your spam folder.
      </AppText>
    </WelcomeLayout>
  );
}
