import { useEffect, useState } from 'react';
import type { Session } from '../../redux/openSession';
import { startSessionManager, type SignOut } from '../../redux/sessionManager';
import type { Services } from '../../services/Services';
import { clearToasts } from '../../toast/showToast';

interface ManagedSession extends Session {
  signOut: SignOut;
}

/** Null until the device's storage is read. A failure to read it goes to the error boundary. */
export function useSession(services: Services): ManagedSession | null {
  const [session, setSession] = useState<ManagedSession | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const { signOut, stop } = startSessionManager(
      services,
      nextSession => {
        // A toast can hold the previous user's text.
        clearToasts();
        setSession({ ...nextSession, signOut });
      },
      setError,
    );
    return stop;
  }, [services]);

  if (error) {
    throw error;
  }
  return session;
}
