#!/bin/sh
# Xcode build phase: validates a release's configuration and bundles the optional Firebase file.
set -eu

if [ "$CONFIGURATION" = Release ]; then
  if ! grep -Eqs "^API_URL=[\"']?https://" "$SRCROOT/../.env.production"; then
    echo "error: API_URL in .env.production must start with https://" >&2
    exit 1
  fi
  if [ "${GOOGLE_MAPS_IOS_KEY:-unset}" = unset ]; then
    echo "error: GOOGLE_MAPS_IOS_KEY is missing from ios/Local.xcconfig" >&2
    exit 1
  fi
fi

resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mkdir -p "$resources_directory"
if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$resources_directory/"
else
  rm -f "$resources_directory/GoogleService-Info.plist"
fi
