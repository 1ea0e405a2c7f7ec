import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DatabaseService } from '../../src/services/database/DatabaseService';
import { CLOCK_COLLECTION, FIRESTORE_REST_URL, FUNCTIONS_EMULATOR_URL } from '../emulatorConfig';

const STORAGE_KEY = 'dev/clockOffsetMs';

/** The Firestore emulator applies no rules to this token. */
const OWNER_HEADERS = { Authorization: 'Bearer owner' };

const getRealTime = Date.now;
let offsetMs = 0;

async function sendRequest(url: string, options: RequestInit): Promise<Response> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`url=${url} answered with status=${response.status}`);
  }
  return response;
}

/** The app reads the time only from `Date.now`. Without an offset, that is left as it is. */
function setClockOffset(newOffsetMs: number): void {
  if (newOffsetMs !== offsetMs) {
    offsetMs = newOffsetMs;
    Date.now = () => getRealTime() + offsetMs;
  }
}

/** Applies the last known offset, so that a launch does not wait for the emulator. */
export async function restoreClockOffset(): Promise<void> {
  setClockOffset(Number(await AsyncStorage.getItem(STORAGE_KEY)));
}

/** Adopts the offset of the functions, which another device or a data reset may have changed. */
export async function syncClockOffset(): Promise<void> {
  const response = await sendRequest(`${FIRESTORE_REST_URL}/${CLOCK_COLLECTION}`, {
    headers: OWNER_HEADERS,
  });
  const { documents } = await response.json();
  setClockOffset(Number(documents?.[0].fields.offsetMs.integerValue ?? 0));
  await AsyncStorage.setItem(STORAGE_KEY, String(offsetMs));
}

/** Moves the app and the functions 24 hours ahead, and runs the jobs that become due. */
export async function advanceDay(): Promise<void> {
  await sendRequest(`${FUNCTIONS_EMULATOR_URL}/advanceDay`, { method: 'POST' });
  await syncClockOffset();
}

/** The rules make Firestore set `sentAt`, and its clock cannot be advanced. */
export function shiftMessageTimes(database: DatabaseService): DatabaseService {
  return {
    ...database,
    async createMessage(message) {
      await database.createMessage(message);
      if (offsetMs > 0) {
        const sentAt = { timestampValue: new Date(Date.now()).toISOString() };
        await sendRequest(
          `${FIRESTORE_REST_URL}/messages/${message.id}?updateMask.fieldPaths=sentAt`,
          {
            method: 'PATCH',
            headers: OWNER_HEADERS,
            body: JSON.stringify({ fields: { sentAt } }),
          },
        );
      }
    },
  };
}
