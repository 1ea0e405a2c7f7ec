import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useUserEmail } from '../../../hooks/accounts/useUserEmail';
import { Button } from '../../ui/Button/Button';
import { ButtonRow } from '../../ui/ButtonRow/ButtonRow';
import { Notice } from '../../ui/Notice/Notice';
import { FormTextField } from '../../ui/TextField/FormTextField';
import { CODE_FIELD_PROPS, CURRENT_PASSWORD_FIELD_PROPS } from '../AccountFields/accountFieldProps';
import { ResendLinkButton } from '../ResendLinkButton/ResendLinkButton';
import type { Reauthentication } from './useReauthentication';

export function ReauthenticationFields({
  step,
  hasKnownPassword,
  passwordForm,
  codeForm,
  isRunning,
  openStep,
  submitStep,
}: Reauthentication): ReactElement | null {
  const email = useUserEmail();
  const passwordButton = hasKnownPassword && (
    <Button
      label="Use my password"
      variant="text"
      disabled={isRunning}
      onPress={() => openStep('password')}
    />
  );

  switch (step) {
    case 'password':
      return (
        <>
          <FormTextField
            key="password"
            {...CURRENT_PASSWORD_FIELD_PROPS}
            control={passwordForm.control}
            name="password"
            label="Current password"
            onSubmitEditing={submitStep}
          />
          <Button
            label="Use an email link instead"
            variant="text"
            disabled={isRunning}
            onPress={() => openStep('linkRequest')}
          />
        </>
      );
    case 'linkRequest':
      return (
        <>
          <Notice icon={Mail} text={`To confirm it's you, we'll send a link to ${email}.`} />
          {passwordButton}
        </>
      );
    case 'code':
      return (
        <>
          <FormTextField
            key="code"
            {...CODE_FIELD_PROPS}
            control={codeForm.control}
            name="code"
            hint={`Open the link that we sent to ${email}, or paste its code.`}
            onSubmitEditing={submitStep}
          />
          <ButtonRow>
            <ResendLinkButton email={email} purpose="signIn" onSent={() => openStep('code')} />
            {passwordButton}
          </ButtonRow>
        </>
      );
    case 'confirmed':
      return null;
  }
}
