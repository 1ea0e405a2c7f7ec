import { FUNCTIONS_REGION } from '@tallystar/domain';
import { registerRootComponent } from 'expo';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { App } from '../../src/App';
import { rootNavigationRef } from '../../src/navigation/navigationRef';
import {
  createBackendServices,
  initializeFirebase,
} from '../../src/services/createBackendServices';
import type { MediaTransport } from '../../src/services/media/MediaTransport';
import { createPushService } from '../../src/services/push/createPushService';
import type { DeviceServices, Services } from '../../src/services/Services';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../emulatorConfig';
import { createFakeBillingService } from '../fakes/fakeBillingService';

const FUNCTIONS_URL = `http://${DEV_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;

interface DevPlatform {
  deviceServices: DeviceServices;
  authPersistence: Persistence;
  mediaTransport: MediaTransport;
}

/** Runs the app against the emulators. */
export function registerDevApp({
  deviceServices,
  authPersistence,
  mediaTransport,
}: DevPlatform): void {
  const clients = initializeFirebase(
    { projectId: DEV_PROJECT_ID, apiKey: 'emulator' },
    authPersistence,
  );
  connectAuthEmulator(clients.auth, `http://${DEV_HOST}:${DEV_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, DEV_HOST, DEV_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, DEV_HOST, DEV_PORTS.functions);

  const backendServices = createBackendServices(clients, FUNCTIONS_URL, mediaTransport);
  const services: Services = {
    ...backendServices,
    ...deviceServices,
    billing: createFakeBillingService(backendServices.commands),
    push: createPushService({ ...backendServices, ...deviceServices }),
    links: {
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      supportUrl: 'https://example.com/support',
    },
  };

  // End-to-end tests sign in and open screens through this global.
  Object.assign(globalThis, { tallystar: { services, navigation: rootNavigationRef } });
  registerRootComponent(() => <App services={services} />);
}
