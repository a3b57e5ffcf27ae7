package com.pinward.watch.harness

import org.junit.Assert.assertEquals
import org.junit.Test

private val STRING_REFERENCE = Regex("""R\.string\.(\w+)""")
private val PLACEHOLDER = Regex("""%\d\$\w""")

class StringsTest {
    @Test
    fun `the app's code uses exactly the defined strings`() {
        val sources = APP_SOURCE_DIRECTORY.walk().filter { it.extension == "kt" }
        val usedNames = sources.flatMap { STRING_REFERENCE.findAll(it.readText()) }.map { it.groupValues[1] }
        assertEquals(englishStrings.keys.toSortedSet(), usedNames.toSortedSet())
    }

    @Test
    fun `the Korean strings have the same names and placeholders as the English ones`() {
        assertEquals(listPlaceholders(englishStrings), listPlaceholders(readStrings("values-ko")))
    }
}

private fun listPlaceholders(strings: Map<String, String>): Map<String, Set<String>> =
    strings.mapValues { (_, text) -> PLACEHOLDER.findAll(text).map { it.value }.toSet() }
