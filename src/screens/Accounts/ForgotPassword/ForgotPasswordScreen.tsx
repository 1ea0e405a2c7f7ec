import { emailSchema } from '@tallystar/domain';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { EMAIL_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { SingleFieldForm } from '../../../components/accounts/SingleFieldForm/SingleFieldForm';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { useRequestForm } from '../../../hooks/accounts/useRequestForm';
import { useServices } from '../../../hooks/common/useServices';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';

const passwordResetSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: SignedOutScreenProps<'ForgotPassword'>): ReactElement {
  const { auth } = useServices();
  const { form, request } = useRequestForm({
    schema: passwordResetSchema,
    defaultValues: { email: route.params.email },
    async sendRequest({ email }) {
      await auth.sendMagicLink(email, 'resetPassword');
      navigation.navigate('CheckEmail', { email, purpose: 'resetPassword' });
    },
  });

  return (
    <WelcomeLayout
      title="Forgot password?"
      text="We'll email you a link to choose a new one."
      onBack={navigation.goBack}
    >
      <SingleFieldForm
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="send"
        submitLabel="Send reset link"
        request={request}
      />
    </WelcomeLayout>
  );
}
