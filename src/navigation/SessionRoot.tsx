import type { ReactElement } from 'react';
import { AppProviders } from '../AppProviders';
import type { PendingSignInLink } from '../hooks/accounts/usePendingSignInLink';
import { SignInActionsContext, useSignInFlow } from '../hooks/accounts/useSignInFlow';
import { useSession } from '../hooks/session/useSession';
import type { Services } from '../services/Services';
import { SignedInRoot } from './SignedInRoot';
import { SignedOutRoot } from './SignedOutRoot';
import { SignInLinkProvider } from './SignInLinkProvider';

interface SessionRootProps {
  services: Services;
  signInLink: PendingSignInLink;
}

/** Opens the current user's session, and shows the signed-in or the signed-out screens. */
export function SessionRoot({ services, signInLink }: SessionRootProps): ReactElement | null {
  const session = useSession(services);
  const signInFlow = useSignInFlow(services, session?.user?.id);
  if (!session) {
    return null;
  }

  return (
    <AppProviders services={services} store={session.store} signOut={session.signOut}>
      <SignInLinkProvider link={signInLink} isSignInPending={signInFlow.isPending}>
        {session.user && !signInFlow.isPending ? (
          <SignedInRoot
            key={session.user.id}
            user={session.user}
            signInOutcome={signInFlow.outcome}
          />
        ) : (
          <SignInActionsContext value={signInFlow.actions}>
            <SignedOutRoot />
          </SignInActionsContext>
        )}
      </SignInLinkProvider>
    </AppProviders>
  );
}
