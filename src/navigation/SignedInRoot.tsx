import { useState, type ReactElement } from 'react';
import { SignInProgress } from '../components/accounts/SignInProgress/SignInProgress';
import type { SignInOutcome } from '../hooks/accounts/useSignInFlow';
import { useProfile } from '../hooks/session/useProfile';
import { ProfileSetupScreen } from '../screens/Accounts/ProfileSetup/ProfileSetupScreen';
import { SignedInNavigator } from './SignedInNavigator';

interface SignedInRootProps {
  /** Null after a password sign-in, and for a session restored at launch. */
  signInOutcome: SignInOutcome | null;
}

/** Shows the app unless the server has confirmed that the user has no profile. */
export function SignedInRoot({ signInOutcome }: SignedInRootProps): ReactElement {
  const { document: profile, status } = useProfile();
  const [isDeleteAccountOpen, setIsDeleteAccountOpen] = useState(false);
  const isMagicLinkSignIn = signInOutcome?.method === 'magicLink';

  // A link also signs up new users, who would otherwise see Groups before the name prompt.
  if (isMagicLinkSignIn && status === 'loading') {
    return <SignInProgress />;
  }
  // `deleteAccount` removes the profile before it replies, and its screen has to outlast that.
  if (status === 'ready' && !profile && !isDeleteAccountOpen) {
    const initialName = signInOutcome?.method === 'registration' ? signInOutcome.displayName : '';
    return <ProfileSetupScreen initialName={initialName} />;
  }
  return (
    <SignedInNavigator
      shouldOfferNewPassword={isMagicLinkSignIn && signInOutcome.shouldOfferNewPassword}
      onRouteChange={routeName => setIsDeleteAccountOpen(routeName === 'DeleteAccount')}
    />
  );
}
