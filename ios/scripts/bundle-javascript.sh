#!/bin/bash
# Xcode build phase. Embeds index.js in a release build; a debug build loads dev/index.ts from Metro.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

cd "$SRCROOT/.."
export PROJECT_ROOT="$PWD"

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" scripts/checkReleaseEnvironment.js "$LINK_HOST"
fi

export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export CLI_PATH

node_modules/react-native/scripts/react-native-xcode.sh
