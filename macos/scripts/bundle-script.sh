#!/bin/sh
# An Xcode build phase. Bundles src/menuBar into the app's resources.

# Xcode's PATH often lacks Node. These are the files that the iOS build finds it with.
. "$SRCROOT/../ios/.xcode.env"
if [ -f "$SRCROOT/../ios/.xcode.env.local" ]; then
  . "$SRCROOT/../ios/.xcode.env.local"
fi

if [ -z "$NODE_BINARY" ]; then
  echo "error: NODE_BINARY is empty. Export Node's path in ios/.xcode.env.local." >&2
  exit 1
fi

exec "$NODE_BINARY" "$SRCROOT/../node_modules/vite/bin/vite.js" build \
  --config "$SRCROOT/vite.config.mts" \
  --outDir "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
