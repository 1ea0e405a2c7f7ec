import { FUNCTIONS_REGION } from '@tallystar/domain';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { createFirebaseAuthService } from './auth/createFirebaseAuthService';
import { assertSessionActive } from './auth/sessionRevocations';
import { createCommandService } from './backend/createCommandService';
import { createFirestoreReader } from './database/createFirestoreReader';
import { createFirestoreWriter } from './database/createFirestoreWriter';
import { createHttpMediaStore } from './media/createHttpMediaStore';
import type { MediaTransport } from './media/MediaTransport';
import type { BackendServices } from './Services';

interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Auth stores its login under the app's name. Slot 0 is the default app of earlier releases. */
export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  slotIndex: number,
): FirebaseClients {
  const app = initializeApp(options, slotIndex === 0 ? undefined : `slot-${slotIndex}`);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/** `functionsUrl` is the address under which the HTTP functions are served. */
export function createBackendServices(
  clients: FirebaseClients,
  functionsUrl: string,
  transport: MediaTransport,
): BackendServices {
  const auth = createFirebaseAuthService(clients.auth, clients.functions, clients.firestore);
  return {
    auth,
    commands: createCommandService(clients.functions),
    database: {
      ...createFirestoreReader(clients.firestore),
      ...createFirestoreWriter(clients.firestore, () =>
        assertSessionActive(clients.auth, clients.firestore),
      ),
    },
    mediaStore: createHttpMediaStore({
      baseUrl: `${functionsUrl}/handleMediaRequest`,
      getIdToken: auth.getIdToken,
      transport,
    }),
  };
}
