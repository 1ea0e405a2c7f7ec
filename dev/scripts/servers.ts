import { availableParallelism } from 'node:os';
import firebaseConfig from '../../firebase.dev.json';
import {
  DEV_HOST,
  DEV_PORTS,
  DEV_PROJECT_ID,
  FUNCTIONS_EMULATOR_URL,
  METRO_URL,
} from '../emulatorConfig';
import { FIREBASE_CLI, JAVA } from './prerequisites';
import type { Server } from './runWithServers';

const { auth, firestore, functions, hub, logging } = firebaseConfig.emulators;

export const FUNCTIONS_BUILD_COMMAND = 'npm run build --silent --prefix dev/functions';

/** Starts without data, and discards its data on exit. */
export const EMULATORS: Server = {
  name: 'emulators',
  command: `firebase emulators:start --config firebase.dev.json --project ${DEV_PROJECT_ID} --only auth,firestore,functions`,
  environment: {
    METADATA_SERVER_DETECTION: 'none',
    // Without a limit, each concurrent request starts a process.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    // In seconds. Loading the functions can exceed the default of 10 while Metro is bundling.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  },
  prerequisites: [JAVA, FIREBASE_CLI],
  ports: [
    firestore.port,
    firestore.websocketPort,
    auth.port,
    functions.port,
    hub.port,
    logging.port,
  ],
  buildCommand: FUNCTIONS_BUILD_COMMAND,
  // The functions load last, after Firestore and Auth have imported their data.
  readyResource: `${FUNCTIONS_EMULATOR_URL}/serveLinkPage`,
};

export const SMTP_SERVER: Server = {
  name: 'smtp',
  command: 'node --import tsx dev/scripts/startSmtpServer.ts',
  ports: [DEV_PORTS.smtp],
  readyResource: `tcp:${DEV_HOST}:${DEV_PORTS.smtp}`,
};

const PREVIEW_BUNDLE_URL = `${METRO_URL}/dev/preview/index.bundle?platform=web`;

/** For the tests and benchmarks. Not minified, so that errors and render counts have names. */
export const PRODUCTION_BUNDLE_URL = `${PREVIEW_BUNDLE_URL}&dev=false&minify=false`;

export const METRO: Server = {
  name: 'metro',
  // By default Metro leaves a core idle, which is half of a machine with two.
  command: `expo start --localhost --port ${DEV_PORTS.metro} --max-workers ${availableParallelism()}`,
  environment: {
    EXPO_PUBLIC_FOLDER: 'dev/preview/public',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    // Makes `localhost` resolve to DEV_HOST.
    NODE_OPTIONS: '--dns-result-order=ipv4first',
  },
  ports: [DEV_PORTS.metro],
  // Metro replies when it has built the bundle, so the preview then opens without a delay.
  readyResource: `${PREVIEW_BUNDLE_URL}&dev=true`,
};

export const PRODUCTION_METRO: Server = { ...METRO, readyResource: PRODUCTION_BUNDLE_URL };
