import { hasErrorCode } from '@tallystar/domain';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { SignInProgress } from '../../../components/accounts/SignInProgress/SignInProgress';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { Button } from '../../../components/ui/Button/Button';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useSignInActions } from '../../../hooks/accounts/useSignInFlow';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import type { SignedOutScreenProps } from '../../../routes/signedOutRoutes';

/** Signs in with the link that opened the app. */
export function SignInLinkScreen({
  navigation,
  route,
}: SignedOutScreenProps<'SignInLink'>): ReactElement {
  const { code } = route.params;
  const signIn = useAsyncAction(useSignInActions().signInWithCode, { errorDisplay: 'inline' });

  const startSignIn = useEffectEvent(signIn.run);
  useEffect(() => void startSignIn(code), [code]);

  if (!signIn.error) {
    return <SignInProgress />;
  }

  const isLinkRejected = hasErrorCode(
    signIn.error,
    'MAGIC_LINK_EXPIRED',
    'MAGIC_LINK_USED',
    'MAGIC_LINK_INVALID',
  );
  return (
    <WelcomeLayout
      title="Not signed in yet"
      text="We couldn't sign you in with that link."
      onBack={navigation.goBack}
    >
      <Notice tone="danger" text={signIn.errorMessage} />
      {isLinkRejected ? (
        <Button label="Back to sign in" onPress={navigation.popToTop} />
      ) : (
        <Button label="Try again" onPress={() => signIn.run(code)} />
      )}
    </WelcomeLayout>
  );
}
