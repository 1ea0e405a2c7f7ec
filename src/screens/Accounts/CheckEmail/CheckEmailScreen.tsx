import { enterMagicLinkSchema, formatEmail, MAGIC_LINK_LIFETIME_MINUTES } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { CODE_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { ResendLinkButton } from '../../../components/accounts/ResendLinkButton/ResendLinkButton';
import { SingleFieldForm } from '../../../components/accounts/SingleFieldForm/SingleFieldForm';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { AppText } from '../../../components/ui/AppText/AppText';
import { useCodeSignIn } from '../../../hooks/accounts/useCodeSignIn';
import { useRequestForm } from '../../../hooks/accounts/useRequestForm';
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
  const signInWithCode = useCodeSignIn(email);
  const { form, request } = useRequestForm({
    schema: enterMagicLinkSchema,
    defaultValues: { code: '' },
    sendRequest: ({ code }) => signInWithCode('signIn', code),
  });

  function clearAttempt(): void {
    form.reset();
    request.clearError();
  }

  return (
    <WelcomeLayout
      title="Check your email"
      text={`We sent a ${linkName} to ${formatEmail(email)}. Open it on this device, or paste its code below.`}
      onBack={navigation.goBack}
    >
      <SingleFieldForm
        {...CODE_FIELD_PROPS}
        control={form.control}
        name="code"
        hint={`It works once, for ${MAGIC_LINK_LIFETIME_MINUTES} minutes.`}
        submitLabel={submitLabel}
        request={request}
      />
      <ResendLinkButton email={email} purpose={purpose} onSent={clearAttempt} />
      <AppText variant="caption" tone="secondary" isCentered>
        No email after a minute? Look in your spam folder.
      </AppText>
    </WelcomeLayout>
  );
}
