#!/bin/bash
# An Xcode build phase: see docs/phone-builds.md for the settings.
set -e

if [ -f "$SRCROOT/.xcode.env.local" ]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [[ "$CONFIGURATION" == Release && "$RENOVASI_SERVER_URL" != https://* ]]; then
  echo "error: A release needs RENOVASI_SERVER_URL to start with https://" >&2
  exit 1
fi

# Copied here because a project that lists a missing file does not build.
firebase_file="$SRCROOT/Renovasi/GoogleService-Info.plist"
bundled_file="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"
rm -f "$bundled_file"
if [ -f "$firebase_file" ]; then
  cp "$firebase_file" "$bundled_file"
fi
