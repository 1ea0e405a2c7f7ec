import { findDevice } from '../../src/redux/device/sharedSessionManager';
import type { DevServices } from './createDevServices';

/** The services of the account in front. `services` are the entry point's. */
export function getActiveServices(services: DevServices): DevServices {
  return (findDevice(services)?.activeSession.services ?? services) as DevServices;
}
