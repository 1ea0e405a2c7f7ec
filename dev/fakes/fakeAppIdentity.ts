import type { AppIdentity } from '../../functions/src/links/appIdentity';

export const FAKE_APP_IDENTITY: AppIdentity = {
  appleTeamId: 'ABCDE12345',
  appStoreAppId: '1234567890',
  androidCertificateFingerprints: [Array(32).fill('AB').join(':')],
};
