import { displayNameSchema, emailSchema, newPasswordSchema } from '@tallystar/domain';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import {
  DISPLAY_NAME_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_KEY_PROPS,
} from '../../../components/accounts/AccountFields/accountFieldProps';
import { TermsNotice } from '../../../components/accounts/TermsNotice/TermsNotice';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { useDiscardGuard } from '../../../components/forms/DiscardGuard/useDiscardGuard';
import { SubmitButton } from '../../../components/forms/SubmitButton/SubmitButton';
import { Button } from '../../../components/ui/Button/Button';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { useRequestForm } from '../../../hooks/accounts/useRequestForm';
import { useSignInActions } from '../../../hooks/accounts/useSignInFlow';
import { usePendingCode } from '../../../hooks/links/usePendingCode';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';

const registrationSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen({ navigation, route }: SignedOutScreenProps<'SignUp'>): ReactElement {
  const isInvited = !!usePendingCode('invite').code;
  const { form, request } = useRequestForm({
    schema: registrationSchema,
    defaultValues: { displayName: '', email: route.params.email, password: '' },
    sendRequest: useSignInActions().registerAccount,
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function returnToSignIn(): void {
    allowLeaving();
    const email = form.getValues('email');
    navigation.popTo('SignIn', email === '' ? undefined : { email });
  }

  return (
    <WelcomeLayout
      title="Create your account"
      text={isInvited ? 'Your invitation will be waiting.' : 'Then start a group, or join one.'}
      onBack={navigation.goBack}
    >
      <FormTextField
        {...DISPLAY_NAME_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="displayName"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={request.submitForm}
      />
      <SubmitButton
        label="Create account"
        isLoading={request.isRunning}
        errorMessage={request.errorMessage}
        onPress={request.submitForm}
      />
      {(isInvited || request.error?.code === 'EMAIL_IN_USE') && (
        <Button label="Sign in instead" variant="tint" onPress={returnToSignIn} />
      )}
      <TermsNotice />
      {discardSheet}
    </WelcomeLayout>
  );
}
