const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Release transforms inline these values, and Expo ignores --reset-cache when CI is set.
// Without them in the cache key, a build can ship the previous build's Firebase project.
const publicVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);
config.cacheVersion = JSON.stringify(publicVariables.sort());

module.exports = config;
