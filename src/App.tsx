import type { ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import { useSession } from './hooks/session/useSession';
import { SignedInRoot } from './navigation/SignedInRoot';
import { SignedOutRoot } from './navigation/SignedOutRoot';
import type { Services } from './services/Services';

export function App({ services }: { services: Services }): ReactElement | null {
  const session = useSession(services);
  return (
    session && (
      <AppProviders services={services} store={session.store} signOut={session.signOut}>
        {session.user ? <SignedInRoot key={session.user.id} /> : <SignedOutRoot />}
      </AppProviders>
    )
  );
}
