import type { BillingStore } from '@tallystar/domain';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createAppStoreVerifier } from './appStore/appStoreVerifier';
import { loadPlayStoreApi, type PlayStoreApi } from './playStore/playStoreApi';
import { createPlayStoreVerifier } from './playStore/playStoreVerifier';
import type { PurchaseVerifier } from './purchaseVerifier';

const APP_STORE_ISSUER_ID = defineString('APP_STORE_ISSUER_ID', {
  description: 'The issuer id of the App Store Connect In-App Purchase key',
});
const APP_STORE_KEY_ID = defineString('APP_STORE_KEY_ID', {
  description: 'The id of the App Store Connect In-App Purchase key',
});
const APP_STORE_PRIVATE_KEY = defineSecret('APP_STORE_PRIVATE_KEY');
const PLAY_SERVICE_ACCOUNT_KEY = defineSecret('PLAY_SERVICE_ACCOUNT_KEY');

/** A function that verifies purchases must bind these. */
export const BILLING_SECRETS = [APP_STORE_PRIVATE_KEY, PLAY_SERVICE_ACCOUNT_KEY];

/** Parameters have values only while a function runs, so the verifiers read them on use. */
export function createStoreVerifiers(): Record<BillingStore, PurchaseVerifier> {
  // Reused between requests, because it caches its access token.
  let playStoreApi: PlayStoreApi | undefined;

  return {
    appStore: createAppStoreVerifier(() => ({
      productionUrl: 'https://api.storekit.apple.com',
      sandboxUrl: 'https://api.storekit-sandbox.apple.com',
      issuerId: APP_STORE_ISSUER_ID.value(),
      keyId: APP_STORE_KEY_ID.value(),
      privateKey: APP_STORE_PRIVATE_KEY.value(),
    })),
    playStore: createPlayStoreVerifier(async () => {
      playStoreApi ??= await loadPlayStoreApi(PLAY_SERVICE_ACCOUNT_KEY.value());
      return playStoreApi;
    }),
  };
}
