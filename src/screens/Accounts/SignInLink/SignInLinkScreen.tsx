import type { ErrorCode } from '@tallystar/domain';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { SignInProgress } from '../../../components/accounts/SignInProgress/SignInProgress';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { SubmitButton } from '../../../components/forms/SubmitButton/SubmitButton';
import { Button } from '../../../components/ui/Button/Button';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useCodeSignIn } from '../../../hooks/accounts/useCodeSignIn';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';

const EXPIRED_MESSAGE = 'That link has expired. Ask for a new one.';
const USED_MESSAGE = 'That link has already been used. Ask for a new one.';
const INVALID_MESSAGE = "We don't recognize that link. Ask for a new one.";

/** The errors that a retry cannot fix, worded for a user who typed no code. */
const REJECTION_MESSAGES: Partial<Record<ErrorCode, string>> = {
  MAGIC_LINK_EXPIRED: EXPIRED_MESSAGE,
  MAGIC_LINK_USED: USED_MESSAGE,
  MAGIC_LINK_INVALID: INVALID_MESSAGE,
  MAGIC_LINK_OTHER_ACCOUNT: 'That link is for a different account.',
  ACCOUNT_NOT_FOUND: 'That link is for an email without a Tallystar account.',
  PAIRING_CODE_EXPIRED: EXPIRED_MESSAGE,
  PAIRING_CODE_USED: USED_MESSAGE,
  PAIRING_CODE_INVALID: INVALID_MESSAGE,
};

/** Signs in with the link that opened the app. */
export function SignInLinkScreen({
  navigation,
  route,
}: SignedOutScreenProps<'SignInLink'>): ReactElement {
  const { type, code, expectedEmail } = route.params;
  const signIn = useAsyncAction(useCodeSignIn(expectedEmail), {
    errorDisplay: 'inline',
    requiresConnection: true,
  });

  const startSignIn = useEffectEvent(signIn.run);
  useEffect(() => void startSignIn(type, code), [type, code]);

  const hasReconnected = useIsOnline() && signIn.error?.code === 'OFFLINE';
  useEffect(() => {
    if (hasReconnected) {
      void startSignIn(type, code);
    }
  }, [hasReconnected, type, code]);

  if (!signIn.error) {
    return <SignInProgress />;
  }

  const rejectionMessage = REJECTION_MESSAGES[signIn.error.code];
  return (
    <WelcomeLayout
      title="Not signed in yet"
      text="We couldn't sign you in with that link."
      onBack={navigation.goBack}
    >
      {rejectionMessage ? (
        <>
          <Notice tone="danger" text={rejectionMessage} />
          <Button label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />
        </>
      ) : (
        <SubmitButton
          label="Try again"
          isLoading={signIn.isRunning}
          errorMessage={signIn.errorMessage}
          onPress={() => signIn.run(type, code)}
        />
      )}
    </WelcomeLayout>
  );
}
