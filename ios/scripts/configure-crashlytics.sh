#!/bin/bash
# Xcode build phase. Copies the Firebase configuration into a release build and uploads its dSYM.
# The file is not a project resource, because a debug build must work without it.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  exit 0
fi

configuration_path="$SRCROOT/Tallystar/GoogleService-Info.plist"
if [[ ! -f "$configuration_path" ]]; then
  echo "error: Crashlytics needs ios/Tallystar/GoogleService-Info.plist in a release build. See docs/release.md." >&2
  exit 1
fi

cp "$configuration_path" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
"$PODS_ROOT/FirebaseCrashlytics/run"
