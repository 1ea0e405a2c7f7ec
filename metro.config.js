const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Release transforms inline these values, and Expo ignores --reset-cache when CI is set.
// Without them in the cache key, a build can ship the previous build's Firebase project.
const publicVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);
config.cacheVersion = JSON.stringify(publicVariables.sort());

// Babel compiles the imports, as in Jest. Expo's own transform adds a getter for each export and
// helpers to each module, which is about 200 KB of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
