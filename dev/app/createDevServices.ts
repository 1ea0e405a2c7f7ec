import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  createBackendServices,
  initializeFirebase,
} from '../../src/services/createBackendServices';
import { createSlotServices } from '../../src/services/createSlotServices';
import type { MediaTransport } from '../../src/services/media/MediaTransport';
import { createPushService } from '../../src/services/push/createPushService';
import type { BackendServices, DeviceServices, Services } from '../../src/services/Services';
import {
  AUTH_EMULATOR_URL,
  DEV_HOST,
  DEV_PORTS,
  DEV_PROJECT_ID,
  FUNCTIONS_EMULATOR_URL,
} from '../emulatorConfig';
import { createFakeBillingService, type FakeBillingService } from '../fakes/fakeBillingService';
import { flushAfterListenerErrors } from './flushAfterListenerErrors';
import {
  guardConnectivity,
  guardDatabase,
  guardGlobalFetch,
  guardMediaStore,
} from './offlineSwitch';
import { guardCalendar, guardPhotoPicker, guardScheduler } from './permissionSwitches';
import { pollMissingDocuments } from './pollMissingDocuments';
import { shiftMessageTimes } from './simulatedClock';
import { trackListeners, type TrackedDatabase } from './trackListeners';

export interface DevPlatform {
  deviceServices: DeviceServices;
  authPersistence: Persistence;
  mediaTransport: MediaTransport;
}

export interface DevServices extends Services {
  billing: FakeBillingService;
  database: TrackedDatabase;
}

function createEmulatorServices(
  { authPersistence, mediaTransport }: DevPlatform,
  slotIndex: number,
): Pick<DevServices, keyof BackendServices> {
  const clients = initializeFirebase(
    { projectId: DEV_PROJECT_ID, apiKey: 'emulator' },
    authPersistence,
    slotIndex,
  );
  connectAuthEmulator(clients.auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, DEV_HOST, DEV_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, DEV_HOST, DEV_PORTS.functions);

  const services = createBackendServices(clients, FUNCTIONS_EMULATOR_URL, mediaTransport);
  return {
    ...services,
    database: trackListeners(
      guardDatabase(
        flushAfterListenerErrors(
          pollMissingDocuments(shiftMessageTimes(services.database), clients.firestore),
          clients,
        ),
        clients.firestore,
      ),
      clients.firestore,
    ),
    mediaStore: guardMediaStore(services.mediaStore),
  };
}

function createAccountServices(
  platform: DevPlatform,
  slotIndex: number,
): Omit<DevServices, 'getSlotServices'> {
  const { deviceServices } = platform;
  const backendServices = createEmulatorServices(platform, slotIndex);
  return {
    ...backendServices,
    ...deviceServices,
    calendar: guardCalendar(deviceServices.calendar),
    connectivity: guardConnectivity(deviceServices.connectivity),
    notificationScheduler: guardScheduler(deviceServices.notificationScheduler),
    photoPicker: guardPhotoPicker(deviceServices.photoPicker),
    billing: createFakeBillingService(backendServices.commands),
    push: createPushService({ ...backendServices, ...deviceServices }),
    links: {
      appLinkBaseUrl: `${FUNCTIONS_EMULATOR_URL}/serveLinkPage`,
      termsUrl: 'https://example.com/terms',
      privacyUrl: `${FUNCTIONS_EMULATOR_URL}/servePrivacyPage`,
      supportUrl: 'https://example.com/support',
    },
  };
}

/** The app's services on the emulators, subject to the offline and permission switches. */
export function createDevServices(platform: DevPlatform): DevServices {
  guardGlobalFetch();
  return createSlotServices(slotIndex => createAccountServices(platform, slotIndex));
}
