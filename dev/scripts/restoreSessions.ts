import type { Auth } from 'firebase-admin/auth';
import { AUTH_EMULATOR_URL, DEV_PROJECT_ID } from '../emulatorConfig';

const UPDATE_ACCOUNT_URL = `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1/projects/${DEV_PROJECT_ID}/accounts:update`;

/**
 * The Auth emulator sets each imported account's `validSince` to the time of the import, which
 * revokes the ID tokens of every device that was signed in. The Admin SDK cannot set that field.
 */
export async function restoreSessions(auth: Auth): Promise<void> {
  const { users } = await auth.listUsers();
  for (const { uid } of users) {
    const response = await fetch(UPDATE_ACCOUNT_URL, {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ localId: uid, validSince: '1' }),
    });
    if (!response.ok) {
      throw new Error(`Updating userId=${uid} failed with status=${response.status}`);
    }
  }
}
