#!/bin/bash
# Xcode's bundling phase. A debug build loads its JavaScript from Metro.
set -e
[[ "$CONFIGURATION" = *Debug* ]] && export SKIP_BUNDLING=1

cd "$PROJECT_DIR"
source .xcode.env
[[ -f .xcode.env.local ]] && source .xcode.env.local

# npm hoists packages to the repository's root, so Node is asked where they are.
resolve() { "$NODE_BINARY" --print "require.resolve('$1')"; }

export ENTRY_FILE="$PROJECT_DIR/../index.ts"
export CLI_PATH="$(resolve tsx/cli)"
export BUNDLE_COMMAND=scripts/bundle.ts
exec "$(dirname "$(resolve react-native/package.json)")/scripts/react-native-xcode.sh"
