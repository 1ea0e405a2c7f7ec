import { randomUUID } from 'node:crypto';
import { FUNCTIONS_REGION } from '@tallystar/domain';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../../../dev/emulatorConfig';
import { connectEmulatorBackend } from '../../../dev/seed/emulatorBackend';
import { createFirebaseAuthService } from '../../../src/services/auth/createFirebaseAuthService';
import { assertSessionActive } from '../../../src/services/auth/sessionRevocations';
import { createFirestoreWriter } from '../../../src/services/database/createFirestoreWriter';
import { createEmailAddress, createMagicLinkFixtures } from './accountFixtures';

export const PASSWORD = 'original password';

// The Auth emulator serves every client SDK request from its default project.
export const backend = connectEmulatorBackend(DEV_PROJECT_ID);

export const { requestCode, verifyCode } = createMagicLinkFixtures(backend);

/** A signed-out instance of the service, as on a new device. */
export function createClient(ports = DEV_PORTS) {
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, `http://${DEV_HOST}:${ports.auth}`, { disableWarnings: true });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, DEV_HOST, ports.functions);
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, DEV_HOST, DEV_PORTS.firestore);
  return {
    auth,
    service: createFirebaseAuthService(auth, functions, firestore),
    writer: createFirestoreWriter(firestore, () => assertSessionActive(auth, firestore)),
  };
}

/** Signed in to a new account, which has `PASSWORD` and an unverified email. */
export async function createRegisteredClient() {
  const client = createClient();
  const user = await client.service.registerWithPassword(createEmailAddress(), PASSWORD);
  return { ...client, user };
}

/** The server handles the next `dropCount` requests to `endpointName`, but no reply arrives. */
export function dropReplies(endpointName, dropCount = 1) {
  const sendRequest = globalThis.fetch;
  let requestCount = 0;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (String(url).includes(endpointName) && ++requestCount <= dropCount) {
      throw new TypeError('fetch failed');
    }
    return response;
  });
}

export function getReportedUser(service) {
  return new Promise(resolve => service.onUserChange(resolve));
}

/** Resolves to the user that a new client reports after signing in. */
export async function signInOnNewClient(email, password) {
  const { service } = createClient();
  await service.signInWithPassword(email, password);
  return getReportedUser(service);
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

afterAll(() => Promise.all([backend.database.firestore.terminate(), ...getApps().map(deleteApp)]));
