import { changePasswordSchema, formatEmail } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { NEW_PASSWORD_FIELD_PROPS } from '../../../components/accounts/AccountFields/accountFieldProps';
import { SingleFieldForm } from '../../../components/accounts/SingleFieldForm/SingleFieldForm';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { useRequestForm } from '../../../hooks/accounts/useRequestForm';
import { useServices } from '../../../hooks/common/useServices';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';

export function ResetPasswordScreen({
  navigation,
  route,
}: SignedOutScreenProps<'ResetPassword'>): ReactElement {
  const { email, code } = route.params;
  const { auth } = useServices();
  const { form, request } = useRequestForm({
    schema: changePasswordSchema,
    defaultValues: { newPassword: '' },
    sendRequest: ({ newPassword }) => auth.resetPassword({ email, code, newPassword }),
  });

  return (
    <WelcomeLayout
      title="Choose a new password"
      text={`It's for ${formatEmail(email)}. Your other devices will be signed out.`}
      onBack={navigation.goBack}
    >
      <SingleFieldForm
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        label="New password"
        submitLabel="Save and sign in"
        request={request}
      />
    </WelcomeLayout>
  );
}
