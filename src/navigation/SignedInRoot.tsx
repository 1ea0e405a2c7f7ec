import type { ReactElement } from 'react';
import { SignInProgress } from '../components/accounts/SignInProgress/SignInProgress';
import type { SignInOutcome } from '../hooks/accounts/useSignInFlow';
import { useProfile } from '../hooks/session/useProfile';
import { ProfileSetupScreen } from '../screens/Accounts/ProfileSetup/ProfileSetupScreen';
import type { SessionUser } from '../services/auth/AuthService';
import { SignedInNavigator } from './SignedInNavigator';

interface SignedInRootProps {
  user: SessionUser;
  /** Null after a password sign-in, and for a session restored at launch. */
  signInOutcome: SignInOutcome | null;
}

/** Shows the app unless the server has confirmed that the user has no profile. */
export function SignedInRoot({ user, signInOutcome }: SignedInRootProps): ReactElement {
  const { document: profile, status } = useProfile();

  // A link also signs up new users, who would otherwise see Groups before the name prompt.
  if (signInOutcome?.method === 'magicLink' && status === 'loading') {
    return <SignInProgress />;
  }
  if (status === 'ready' && !profile) {
    const initialName = signInOutcome?.method === 'registration' ? signInOutcome.displayName : '';
    return <ProfileSetupScreen user={user} initialName={initialName} />;
  }
  return <SignedInNavigator />;
}
