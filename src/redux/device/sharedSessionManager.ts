import type { Services } from '../../services/Services';
import type { Device } from './deviceState';
import { startSessionManager, type SessionManager } from './sessionManager';

interface Subscriber {
  onDevice(device: Device): void;
  onError(error: unknown): void;
}

interface SharedManager {
  manager: SessionManager;
  subscribers: Set<Subscriber>;
  device?: Device;
}

const sharedManagers = new WeakMap<Services, SharedManager>();

function startSharedManager(services: Services): SharedManager {
  const sharedManager: SharedManager = {
    subscribers: new Set(),
    manager: startSessionManager(
      services,
      state => {
        const device = { ...sharedManager.manager, ...state };
        sharedManager.device = device;
        sharedManager.subscribers.forEach(({ onDevice }) => onDevice(device));
      },
      error => sharedManager.subscribers.forEach(({ onError }) => onError(error)),
    ),
  };
  sharedManagers.set(services, sharedManager);
  return sharedManager;
}

/** Undefined until the sessions of a subscriber have opened. */
export function findDevice(services: Services): Device | undefined {
  return sharedManagers.get(services)?.device;
}

/**
 * Reports the device's current state and each later one until the returned function is called. The
 * app and a background run share one manager, since two sessions on one storage would send each
 * outbox entry twice and overwrite each other's slices. It stops with its last subscriber.
 */
export function subscribeToDevice(
  services: Services,
  onDevice: Subscriber['onDevice'],
  onError: Subscriber['onError'],
): () => void {
  const { manager, subscribers } = sharedManagers.get(services) ?? startSharedManager(services);
  const subscriber = { onDevice, onError };
  subscribers.add(subscriber);
  const device = findDevice(services);
  if (device) {
    onDevice(device);
  }

  return () => {
    subscribers.delete(subscriber);
    if (subscribers.size === 0) {
      sharedManagers.delete(services);
      manager.stop();
    }
  };
}
