// Gradle runs this from the repository root, for the verified links in AndroidManifest.xml.
const { loadProjectEnv } = require('@expo/env');

loadProjectEnv(process.cwd(), { mode: 'production', silent: true });

// A debug build needs no host. checkReleaseEnvironment.js stops a release build without one.
console.log(process.env.EXPO_PUBLIC_LINK_HOST || 'links.invalid');
