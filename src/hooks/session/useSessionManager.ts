import { useEffect, useState } from 'react';
import type { Device } from '../../redux/device/deviceState';
import { subscribeToDevice } from '../../redux/device/sharedSessionManager';
import { selectCachedDocument } from '../../redux/queryCache/queryCacheSelectors';
import type { Services } from '../../services/Services';
import { clearToasts, showToast } from '../../toast/showToast';

/** The signed-out screens explain the end of the active account's login, but of no other's. */
function announceEndedLogins(previous: Device, next: Device): void {
  for (const { user, session } of previous.accounts) {
    const isSignedIn = next.accounts.some(account => account.user.id === user.id);
    if (!isSignedIn && session !== previous.activeSession) {
      const profile = selectCachedDocument(session.store.getState(), 'users', user.id);
      showToast({
        tone: 'warning',
        title: `${profile?.displayName ?? 'Someone'} was signed out on this device`,
      });
    }
  }
}

/** Null until the device's storage is read. A failure to read it goes to the error boundary. */
export function useSessionManager(services: Services): Device | null {
  const [device, setDevice] = useState<Device | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    let previous: Device | undefined;

    function handleChange(next: Device): void {
      // A toast can hold the previous user's text, and act as them.
      if (next.activeSession !== previous?.activeSession || next.isLocked !== previous.isLocked) {
        clearToasts();
      }
      if (previous) {
        announceEndedLogins(previous, next);
      }
      previous = next;
      setDevice(next);
    }

    return subscribeToDevice(services, handleChange, setError);
  }, [services]);

  if (error) {
    throw error;
  }
  return device;
}
