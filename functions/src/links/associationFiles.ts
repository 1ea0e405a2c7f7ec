import { APP_LINK_PATHS, APPLICATION_ID } from '@tallystar/domain';
import type { AppIdentity } from './appIdentity';

function buildAppleAssociation({ appleTeamId }: AppIdentity): object {
  const appIDs = [`${appleTeamId}.${APPLICATION_ID}`];
  const components = Object.values(APP_LINK_PATHS).map(path => ({ '/': path }));
  return { applinks: { details: [{ appIDs, components }] } };
}

function buildAndroidAssociation({ androidCertificateFingerprints }: AppIdentity): object {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ];
}

/** The file at `path` by which iOS or Android verifies that this host's links belong to the app. */
export function findAssociationFile(path: string, identity: AppIdentity): object | null {
  switch (path) {
    case '/.well-known/apple-app-site-association':
      return buildAppleAssociation(identity);
    case '/.well-known/assetlinks.json':
      return buildAndroidAssociation(identity);
    default:
      return null;
  }
}
