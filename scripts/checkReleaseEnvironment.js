// Gradle and Xcode run this from the repository root before they bundle a release.
// Xcode passes the link host that it signs into the entitlements.
const { loadProjectEnv } = require('@expo/env');

const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_LINK_HOST',
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
  'EXPO_PUBLIC_SUPPORT_URL',
];
const HOST_PATTERN = /^[a-z\d-]+(\.[a-z\d-]+)+$/;

function reportError(message) {
  // Xcode lists a line as a build issue only when it starts with "error:".
  console.error(`error: ${message} A release build reads it from the environment or .env.`);
  process.exitCode = 1;
}

function checkLinkHost(linkHost, entitlementHost = linkHost) {
  const setting = `EXPO_PUBLIC_LINK_HOST=${linkHost}`;
  if (!HOST_PATTERN.test(linkHost)) {
    reportError(`${setting} is not a lower-case host without a scheme or path.`);
  } else if (linkHost.endsWith('.cloudfunctions.net')) {
    reportError(`${setting} cannot serve /.well-known. Use the function's run.app host.`);
  } else if (linkHost !== entitlementHost) {
    reportError(`${setting} differs from Xcode's build setting LINK_HOST=${entitlementHost}.`);
  }
}

// The bundler uses the same loader, so this script sees the values that it will inline.
loadProjectEnv(process.cwd(), { mode: 'production', silent: true });

for (const name of REQUIRED_VARIABLES) {
  const value = process.env[name];
  if (!value?.trim()) {
    reportError(`${name} is not set.`);
  } else if (name.endsWith('_URL') && !(value.startsWith('https://') && URL.canParse(value))) {
    reportError(`${name}=${value} is not an https:// URL.`);
  } else if (name === 'EXPO_PUBLIC_LINK_HOST') {
    checkLinkHost(value, process.argv[2]);
  }
}
