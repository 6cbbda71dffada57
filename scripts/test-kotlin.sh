#!/usr/bin/env bash
# Lints every Kotlin file, then runs the unit tests on the JVM, without the Android SDK.
# Needs kotlinc, kotlin and ktlint on PATH, and the JUnit 4, Hamcrest and Gson jars.
set -euo pipefail

: "${BELLHOUR_SNAPSHOT_FIXTURE:?must name the output of test/native/writeSnapshotFixture.ts}"

android_directory="$(cd "$(dirname "$0")/../android" && pwd)"
main_directory="$android_directory/app/src/main/java/com/bellhour/app"
test_directory="$android_directory/app/src/test"

# The default paths are those of Debian's junit4 and libgoogle-gson-java.
libraries="${BELLHOUR_KOTLIN_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar:/usr/share/java/gson.jar}"

output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT

(cd "$android_directory" && ktlint --relative 'app/src/**/*.kt')

# Only these two packages are free of Android imports. The language version is React Native's.
kotlinc -Werror -language-version 2.1 -api-version 2.1 -Xsuppress-version-warnings \
  -classpath "$libraries" -d "$output_directory" \
  "$main_directory/snapshot" "$main_directory/widget/content" "$test_directory/java"

(cd "$test_directory/java" && find com -name '*Test.kt') | sort | sed 's/\.kt$//; s#/#.#g' |
  xargs kotlin -classpath "$output_directory:$test_directory/resources:$libraries" \
    org.junit.runner.JUnitCore
