import { hasErrorCode } from '@tallystar/domain';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { SignInProgress } from '../../../components/accounts/SignInProgress/SignInProgress';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { Button } from '../../../components/ui/Button/Button';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useCodeSignIn } from '../../../hooks/accounts/useCodeSignIn';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';

/** Signs in with the link that opened the app. */
export function SignInLinkScreen({
  navigation,
  route,
}: SignedOutScreenProps<'SignInLink'>): ReactElement {
  const { type, code, expectedEmail } = route.params;
  const signIn = useCodeSignIn(expectedEmail);

  const startSignIn = useEffectEvent(signIn.run);
  useEffect(() => void startSignIn(type, code), [type, code]);

  if (!signIn.error) {
    return <SignInProgress />;
  }

  const isLinkRejected = hasErrorCode(
    signIn.error,
    'MAGIC_LINK_EXPIRED',
    'MAGIC_LINK_USED',
    'MAGIC_LINK_INVALID',
    'MAGIC_LINK_OTHER_ACCOUNT',
    'ACCOUNT_NOT_FOUND',
    'PAIRING_CODE_EXPIRED',
    'PAIRING_CODE_USED',
    'PAIRING_CODE_INVALID',
  );
  return (
    <WelcomeLayout
      title="Not signed in yet"
      text="We couldn't sign you in with that link."
      onBack={navigation.goBack}
    >
      <Notice tone="danger" text={signIn.errorMessage} />
      {isLinkRejected ? (
        <Button label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />
      ) : (
        <Button label="Try again" onPress={() => signIn.run(type, code)} />
      )}
    </WelcomeLayout>
  );
}
