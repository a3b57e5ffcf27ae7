package com.pinward.watch.harness

import org.w3c.dom.Element
import java.io.File
import javax.xml.parsers.DocumentBuilderFactory

/** Relative to the repository's root, which is the working directory. */
val APP_SOURCE_DIRECTORY = File("watch/app/src/main")

val englishStrings = readStrings("values")

/** Returns the texts of `res/[directoryName]/strings.xml` by name, in the file's order. */
fun readStrings(directoryName: String): Map<String, String> {
    val parser = DocumentBuilderFactory.newInstance().newDocumentBuilder()
    val nodes = parser.parse(APP_SOURCE_DIRECTORY.resolve("res/$directoryName/strings.xml")).getElementsByTagName("string")
    return List(nodes.length) { nodes.item(it) as Element }.associate { it.getAttribute("name") to it.textContent }
}

/** In the R class that watch/check.sh generates, [id] is the string's index in its file. */
fun getEnglishString(id: Int): String = englishStrings.values.elementAt(id)
