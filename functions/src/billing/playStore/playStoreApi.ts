import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import * as z from 'zod/mini';
import { reportStoreUnavailable } from '../storeErrors';

export type PlayStoreApi = androidpublisher_v3.Androidpublisher;

const serviceAccountKeySchema = z.object({ client_email: z.string(), private_key: z.string() });

function parseServiceAccountKey(keyJson: string): z.infer<typeof serviceAccountKeySchema> {
  try {
    return serviceAccountKeySchema.parse(JSON.parse(keyJson));
  } catch {
    throw reportStoreUnavailable('playStore', 'keyJson is not a service account key');
  }
}

export async function loadPlayStoreApi(keyJson: string): Promise<PlayStoreApi> {
  const { client_email: email, private_key: key } = parseServiceAccountKey(keyJson);
  // Imported on first use, so that it does not slow the cold start of every other command.
  const { androidpublisher, auth } = await import('@googleapis/androidpublisher');
  const scopes = ['https://www.googleapis.com/auth/androidpublisher'];
  return androidpublisher({ version: 'v3', auth: new auth.JWT({ email, key, scopes }) });
}
