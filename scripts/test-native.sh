#!/usr/bin/env bash
# Tests the Swift and Kotlin lookups against one fixture from the TypeScript engine,
# and checks the syntax of the Swift files that need Apple's frameworks to compile.
set -euo pipefail
cd "$(dirname "$0")/.."

missing_commands=()
for command_name in swift swiftc kotlin kotlinc ktlint; do
  command -v "$command_name" >/dev/null || missing_commands+=("$command_name")
done
if ((${#missing_commands[@]} > 0)); then
  echo "npm run test:native needs these commands on PATH: ${missing_commands[*]}." \
    "docs/native-apple.md says where to get them." >&2
  exit 1
fi

output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT

export BELLHOUR_SNAPSHOT_FIXTURE="$output_directory/snapshot-fixture.json"
npx tsx test/native/writeSnapshotFixture.ts "$BELLHOUR_SNAPSHOT_FIXTURE"

swift test --package-path ios/BellhourKit --scratch-path "$output_directory/swift"

# One file a run, because swiftc refuses two files with the same name.
find ios macos \( -name BellhourKit -o -name Pods -o -name build \) -prune -o -name '*.swift' -print0 |
  xargs -0 -n 1 swiftc -parse -parse-as-library

scripts/test-kotlin.sh
