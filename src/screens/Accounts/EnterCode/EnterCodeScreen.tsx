import { enteredCodeSchema } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { CODE_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { SubmitButton } from '../../../components/forms/SubmitButton/SubmitButton';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useCodeSignIn } from '../../../hooks/accounts/useCodeSignIn';
import { usePendingCode } from '../../../hooks/links/usePendingCode';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';

const codeFormSchema = z.object({ enteredCode: enteredCodeSchema });

/** One field for every type of code, so that the user need not know which type they have. */
export function EnterCodeScreen({ navigation }: SignedOutScreenProps<'EnterCode'>): ReactElement {
  const form = useForm({
    resolver: createSchemaResolver(codeFormSchema),
    defaultValues: { enteredCode: '' },
  });
  const signIn = useCodeSignIn();
  const invitation = usePendingCode('invite');

  const submitForm = form.handleSubmit(async ({ enteredCode: { type, code } }) => {
    if (type === 'invite') {
      invitation.setCode(code);
      navigation.replace('SignUp', { email: '' });
    } else {
      await signIn.run(type, code);
    }
  }, signIn.clearError);

  return (
    <WelcomeLayout
      title="Enter your code"
      text="Type it, or paste the whole message or link."
      onBack={navigation.goBack}
    >
      <FormTextField
        {...CODE_FIELD_PROPS}
        control={form.control}
        name="enteredCode"
        label="Code"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label="Continue"
        isLoading={signIn.isRunning}
        errorMessage={signIn.errorMessage}
        onPress={submitForm}
      />
    </WelcomeLayout>
  );
}
