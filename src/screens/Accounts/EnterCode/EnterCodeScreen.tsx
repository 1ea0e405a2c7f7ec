import { enteredCodeSchema } from '@tallystar/domain';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { CODE_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { SingleFieldForm } from '../../../components/accounts/SingleFieldForm/SingleFieldForm';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { useCodeSignIn } from '../../../hooks/accounts/useCodeSignIn';
import { useRequestForm } from '../../../hooks/accounts/useRequestForm';
import { usePendingCode } from '../../../hooks/links/usePendingCode';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';

const codeFormSchema = z.object({ enteredCode: enteredCodeSchema });

/** One field for every type of code, so that the user need not know which type they have. */
export function EnterCodeScreen({ navigation }: SignedOutScreenProps<'EnterCode'>): ReactElement {
  const signInWithCode = useCodeSignIn();
  const invitation = usePendingCode('invite');
  const { form, request } = useRequestForm({
    schema: codeFormSchema,
    defaultValues: { enteredCode: '' },
    async sendRequest({ enteredCode: { type, code } }) {
      if (type === 'invite') {
        invitation.setCode(code);
        navigation.replace('SignUp', { email: '' });
      } else {
        await signInWithCode(type, code);
      }
    },
  });

  return (
    <WelcomeLayout
      title="Enter your code"
      text="Type it, or paste the whole message or link."
      onBack={navigation.goBack}
    >
      <SingleFieldForm
        {...CODE_FIELD_PROPS}
        control={form.control}
        name="enteredCode"
        label="Code"
        submitLabel="Continue"
        request={request}
      />
    </WelcomeLayout>
  );
}
