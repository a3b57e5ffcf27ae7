#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the watch core and the app's texts without Gradle or
# the Android SDK.
# Needs kotlinc, ktlint and java on PATH. JAR_DIRECTORY holds gson.jar, junit4.jar and hamcrest.jar.
set -euo pipefail
cd "$(dirname "$0")/.."

jar_directory="${JAR_DIRECTORY:-/usr/share/java}"
libraries="$jar_directory/gson.jar:$jar_directory/junit4.jar:$jar_directory/hamcrest.jar"
output_directory=watch/core/build/check
app_directory=watch/app/src/main
test_root=watch/core/src/test/kotlin

# Usage: print_resource_ids TYPE < NAMES
print_resource_ids() {
  echo "object $1 {"
  awk '{ print "const val " $1 " = " NR - 1 }'
  echo '}'
}

# In place of the class that Gradle generates from the resources.
print_resource_class() {
  echo 'package com.pinward.watch'
  echo 'object R {'
  sed -n 's/.*<string name="\([^"]*\)".*/\1/p' "$app_directory/res/values/strings.xml" | print_resource_ids string
  basename -s .xml "$app_directory"/res/drawable/*.xml | print_resource_ids drawable
  echo '}'
}

ktlint --relative 'watch/**/*.kt' 'watch/**/*.kts' 'mobile/modules/**/*.kt' '!**/build/**'

mkdir -p "$output_directory"
print_resource_class >"$output_directory/R.kt"
kotlinc -Werror -include-runtime -classpath "$libraries" -d "$output_directory/core.jar" \
  watch/core/src/main/kotlin "$test_root" watch/harness \
  "$output_directory/R.kt" "$app_directory/kotlin/com/pinward/watch/ui/Messages.kt"

# The link test starts the core with this argument file.
echo "-classpath $output_directory/core.jar:$libraries" >"$output_directory/java-arguments"

test_classes=$(cd "$test_root" && find com -name '*Test.kt' | sed 's/\.kt$//; s|/|.|g')
# shellcheck disable=SC2086 # One argument per class.
java "@$output_directory/java-arguments" -DtestVectorsDirectory=test-vectors \
  org.junit.runner.JUnitCore $test_classes com.pinward.watch.harness.StringsTest
