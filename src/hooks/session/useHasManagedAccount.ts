import { useEffect, useState } from 'react';
import { loadSlotUsers } from '../../redux/device/deviceStorage';
import { isManagedUser } from '../../services/auth/AuthService';
import type { Services } from '../../services/Services';

/**
 * Whether a managed member is signed in on this device, for a screen that shows without a session.
 * Undefined until the storage has been read.
 */
export function useHasManagedAccount({ errorReporter, storage }: Services): boolean | undefined {
  const [hasManagedAccount, setHasManagedAccount] = useState<boolean>();

  useEffect(() => {
    loadSlotUsers(storage).then(
      users => setHasManagedAccount(users.some(isManagedUser)),
      error => errorReporter.reportError('loadSlotUsers', error),
    );
  }, [errorReporter, storage]);

  return hasManagedAccount;
}
