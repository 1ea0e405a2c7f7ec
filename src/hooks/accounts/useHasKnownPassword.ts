import { useEffect, useState } from 'react';
import { useServices } from '../common/useServices';

/** Reads the ID token each time `isActive` becomes true. */
export function useHasKnownPassword(isActive = true): boolean {
  // True is the safe default: a prompt for the password also offers a sign-in link.
  const [hasKnownPassword, setHasKnownPassword] = useState(true);
  const { auth } = useServices();

  useEffect(() => {
    if (isActive) {
      auth.hasKnownPassword().then(setHasKnownPassword, () => setHasKnownPassword(true));
    }
  }, [auth, isActive]);

  return hasKnownPassword;
}
