import { MAGIC_LINK_LIFETIME_MINUTES } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { CODE_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { ResendLinkButton } from '../../../components/accounts/ResendLinkButton/ResendLinkButton';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { SubmitButton } from '../../../components/forms/SubmitButton/SubmitButton';
import { AppText } from '../../../components/ui/AppText/AppText';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { useCodeForm } from '../../../hooks/accounts/useCodeForm';
import { useSignInActions } from '../../../hooks/accounts/useSignInFlow';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';

export function CheckEmailScreen({
  navigation,
  route,
}: SignedOutScreenProps<'CheckEmail'>): ReactElement {
  const { email } = route.params;
  const form = useCodeForm();
  const signIn = useAsyncAction(useSignInActions().signInWithCode, {
    errorDisplay: 'inline',
    requiresConnection: true,
  });
  const submitForm = form.handleSubmit(({ code }) => signIn.run(code));

  function clearAttempt(): void {
    form.reset();
    signIn.clearError();
  }

  return (
    <WelcomeLayout
      title="Check your email"
      text={`We sent a sign-in link to ${email}. Open it on this phone, or paste its code below.`}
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
        label="Sign in"
        isLoading={signIn.isRunning}
        errorMessage={signIn.errorMessage}
        onPress={submitForm}
      />
      <ResendLinkButton email={email} onSent={clearAttempt} />
      <AppText variant="caption" tone="secondary" isCentered>
        No email after a minute? Look in your spam folder.
      </AppText>
    </WelcomeLayout>
  );
}
