import { emailSchema } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { EMAIL_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { SubmitButton } from '../../../components/forms/SubmitButton/SubmitButton';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';

const passwordResetSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: SignedOutScreenProps<'ForgotPassword'>): ReactElement {
  const { auth } = useServices();
  const form = useForm({
    resolver: createSchemaResolver(passwordResetSchema),
    defaultValues: { email: route.params.email },
  });
  const sendReset = useAsyncAction(
    async (email: string) => {
      await auth.sendMagicLink(email, 'resetPassword');
      navigation.navigate('CheckEmail', { email, purpose: 'resetPassword' });
    },
    { errorDisplay: 'inline', requiresConnection: true },
  );
  const submitForm = form.handleSubmit(({ email }) => sendReset.run(email));

  return (
    <WelcomeLayout
      title="Forgot password?"
      text="We'll email you a link to choose a new one."
      onBack={navigation.goBack}
    >
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label="Send reset link"
        isLoading={sendReset.isRunning}
        errorMessage={sendReset.errorMessage}
        onPress={submitForm}
      />
    </WelcomeLayout>
  );
}
