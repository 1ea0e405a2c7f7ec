import { APPLICATION_ID, DomainError } from '@tallystar/domain';
import jwt from 'jsonwebtoken';
import * as z from 'zod/mini';
import { STORE_REQUEST_TIMEOUT_MS } from '../purchaseVerifier';
import { reportStoreUnavailable } from '../storeErrors';

export interface AppStoreSettings {
  productionUrl: string;
  sandboxUrl: string;
  issuerId: string;
  keyId: string;
  /** The content of the In-App Purchase key's .p8 file. */
  privateKey: string;
}

/** The payload comes straight from Apple over TLS, so its signature is not checked. */
function buildJwsSchema<Payload>(payloadSchema: z.ZodMiniType<Payload>): z.ZodMiniType<Payload> {
  const decodeJws = z.transform((jws: string): unknown => jwt.decode(jws, { json: true }));
  return z.pipe(z.pipe(z.string(), decodeJws), payloadSchema);
}

const subscriptionSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: buildJwsSchema(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      environment: z.string(),
      expiresDate: z.number(),
      revocationDate: z.optional(z.number()),
      appAccountToken: z.optional(z.string()),
    }),
  ),
  signedRenewalInfo: buildJwsSchema(
    z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.optional(z.number()) }),
  ),
});
export type AppStoreSubscription = z.infer<typeof subscriptionSchema>;

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })),
});

function createBearerToken({ issuerId, keyId, privateKey }: AppStoreSettings): string {
  if (!issuerId || !keyId || !privateKey) {
    throw reportStoreUnavailable('appStore', 'issuerId, keyId or privateKey is not set');
  }
  return jwt.sign({ bid: APPLICATION_ID }, privateKey, {
    algorithm: 'ES256',
    keyid: keyId,
    issuer: issuerId,
    audience: 'appstoreconnect-v1',
    expiresIn: '5m',
  });
}

/** Calls Get All Subscription Statuses for the customer who made `transactionId`. */
export async function fetchSubscriptions(
  settings: AppStoreSettings,
  transactionId: string,
): Promise<AppStoreSubscription[]> {
  const bearerToken = createBearerToken(settings);
  if (!/^\d+$/.test(transactionId)) {
    throw new DomainError('PURCHASE_INVALID', 'purchaseToken is not an App Store transaction id');
  }

  async function requestStatuses(baseUrl: string): Promise<{ status: number; body: string }> {
    const response = await fetch(`${baseUrl}/inApps/v1/subscriptions/${transactionId}`, {
      headers: { Authorization: `Bearer ${bearerToken}` },
      signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS),
    });
    return { status: response.status, body: await response.text() };
  }

  // App Review and TestFlight buy in the sandbox. Production replies 401 until the first release.
  const production = await requestStatuses(settings.productionUrl);
  const reply = [401, 404].includes(production.status)
    ? await requestStatuses(settings.sandboxUrl)
    : production;

  if (reply.status === 200) {
    const { data } = statusResponseSchema.parse(JSON.parse(reply.body));
    return data.flatMap(({ lastTransactions }) => lastTransactions);
  }
  if ([400, 404].includes(reply.status) && production.status !== 401) {
    throw new DomainError('PURCHASE_INVALID', `App Store replied status=${reply.status}`);
  }
  throw reportStoreUnavailable(
    'appStore',
    `productionStatus=${production.status} finalStatus=${reply.status}`,
  );
}
