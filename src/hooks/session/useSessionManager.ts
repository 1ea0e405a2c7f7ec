import { useEffect, useState } from 'react';
import type { Device } from '../../redux/device/deviceState';
import { subscribeToDevice } from '../../redux/device/sharedSessionManager';
import type { Services } from '../../services/Services';
import { clearToasts } from '../../toast/showToast';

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
