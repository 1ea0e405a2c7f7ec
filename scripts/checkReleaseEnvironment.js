// Gradle and Xcode run this from the repository root before they bundle a release.
const { loadProjectEnv } = require('@expo/env');

const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
  'EXPO_PUBLIC_SUPPORT_URL',
];

function reportError(message) {
  // Xcode lists a line as a build issue only when it starts with "error:".
  console.error(`error: ${message} A release build reads it from the environment or .env.`);
  process.exitCode = 1;
}

// The bundler uses the same loader, so this script sees the values that it will inline.
loadProjectEnv(process.cwd(), { mode: 'production', silent: true });

for (const name of REQUIRED_VARIABLES) {
  const value = process.env[name];
  if (!value?.trim()) {
    reportError(`${name} is not set.`);
  } else if (name.endsWith('_URL') && !(value.startsWith('https://') && URL.canParse(value))) {
    reportError(`${name}=${value} is not an https:// URL.`);
  }
}
