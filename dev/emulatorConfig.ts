import { FUNCTIONS_REGION } from '@tallystar/domain';
import firebaseConfig from '../firebase.dev.json';

const { auth, firestore, functions } = firebaseConfig.emulators;

export const DEV_PROJECT_ID = 'demo-tallystar';
export const DEV_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  smtp: 2525,
  metro: 8081,
};

export const METRO_URL = `http://${DEV_HOST}:${DEV_PORTS.metro}`;
export const PREVIEW_URL = `${METRO_URL}/preview/`;
export const AUTH_EMULATOR_URL = `http://${DEV_HOST}:${DEV_PORTS.auth}`;
export const FUNCTIONS_EMULATOR_URL = `http://${DEV_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
export const FIRESTORE_REST_URL = `http://${DEV_HOST}:${DEV_PORTS.firestore}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;

/** Holds the offset of the simulated time, which the dev menu advances. */
export const CLOCK_COLLECTION = 'simulatedClock';

/** Points the Admin SDK at the emulators and stops it from probing for Google's metadata server. */
export const EMULATOR_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${DEV_HOST}:${DEV_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${DEV_HOST}:${DEV_PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
