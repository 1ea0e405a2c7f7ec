#!/bin/bash
# Xcode build phase. Lets a debug build reach Metro and the Firebase emulators over HTTP.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
