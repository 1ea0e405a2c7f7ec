import { defineString } from 'firebase-functions/params';

/** How each store identifies the app. The values of a store that is not used are empty. */
export interface AppIdentity {
  appleTeamId: string;
  appStoreAppId: string;
  androidCertificateFingerprints: string[];
}

const APPLE_TEAM_ID = defineString('APPLE_TEAM_ID', {
  description: 'The 10-character id of the Apple Developer team that signs the app',
  default: '',
});
const APP_STORE_APP_ID = defineString('APP_STORE_APP_ID', {
  description: 'The numeric Apple ID of the app in App Store Connect',
  default: '',
});
const ANDROID_CERTIFICATE_FINGERPRINTS = defineString('ANDROID_CERTIFICATE_FINGERPRINTS', {
  description: 'The SHA-256 fingerprints of the Android signing certificates, separated by commas',
  default: '',
});

/** Parameters have values only while a function runs, so do not call this at module load. */
export function readAppIdentity(): AppIdentity {
  return {
    appleTeamId: APPLE_TEAM_ID.value(),
    appStoreAppId: APP_STORE_APP_ID.value(),
    // Android accepts a fingerprint only in upper case.
    androidCertificateFingerprints: ANDROID_CERTIFICATE_FINGERPRINTS.value()
      .toUpperCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  };
}
