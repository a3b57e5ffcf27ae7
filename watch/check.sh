#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the watch core without Gradle or the Android SDK.
# Needs kotlinc, ktlint and java on PATH. JAR_DIRECTORY holds gson.jar, junit4.jar and hamcrest.jar.
set -euo pipefail
cd "$(dirname "$0")/.."

jar_directory="${JAR_DIRECTORY:-/usr/share/java}"
libraries="$jar_directory/gson.jar:$jar_directory/junit4.jar:$jar_directory/hamcrest.jar"
output_directory=watch/core/build/check
test_root=watch/core/src/test/kotlin

ktlint --relative 'watch/**/*.kt' 'watch/**/*.kts' 'mobile/modules/**/*.kt' '!**/build/**'

mkdir -p "$output_directory"
kotlinc -Werror -include-runtime -classpath "$libraries" -d "$output_directory/core.jar" \
  watch/core/src/main/kotlin "$test_root"

# The link test starts the core with this argument file.
echo "-classpath $output_directory/core.jar:$libraries" >"$output_directory/java-arguments"

test_classes=$(cd "$test_root" && find com -name '*Test.kt' | sed 's/\.kt$//; s|/|.|g')
# shellcheck disable=SC2086 # One argument per class.
java "@$output_directory/java-arguments" -DtestVectorsDirectory=test-vectors \
  org.junit.runner.JUnitCore $test_classes
